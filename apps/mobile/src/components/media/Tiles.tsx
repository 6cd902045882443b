import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon, Text, Touchable } from '@/components/ui'
import { radius, space, themedStyles } from '@/theme'

/** Four fit across most phones. */
const TILE = 82

interface TileProps {
  children: ReactNode
  removeLabel: string
  onRemove?: () => void
}

/** A chosen photo or video, which fills the tile, with a button to take it out. */
export function Tile({ children, removeLabel, onRemove }: TileProps) {
  const styles = useStyles()
  return (
    <View style={styles.tile}>
      {children}
      {onRemove && (
        <Touchable aria-label={removeLabel} onPress={onRemove} style={styles.remove}>
          <View style={styles.disc}>
            <Icon icon={X} size={16} color="onStage" />
          </View>
        </Touchable>
      )}
    </View>
  )
}

interface AddTileProps {
  icon: LucideIcon
  label: string
  onPress: () => void
}

export function AddTile({ icon, label, onPress }: AddTileProps) {
  const styles = useStyles()
  return (
    <Touchable onPress={onPress} style={[styles.tile, styles.add]}>
      <Icon icon={icon} size={24} color="link" />
      <Text variant="caption" bold center maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = themedStyles((colors) => ({
  tile: { width: TILE, height: TILE, overflow: 'hidden', borderRadius: radius.md },
  add: {
    alignItems: 'center',
    gap: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputEdge,
    backgroundColor: colors.card,
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: space.xs,
  },
  disc: { padding: space.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
}))
