import Play from 'lucide-react-native/icons/play'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui'
import { radius, themedStyles } from '@/theme'

/** Lies over a video's thumbnail. */
export function VideoMark({ size = 16 }: { size?: number }) {
  const styles = useStyles()
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View style={[styles.disc, { padding: size / 2 }]}>
        <Icon icon={Play} filled size={size} color="onStage" />
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: { borderRadius: radius.pill, backgroundColor: colors.scrim },
}))
