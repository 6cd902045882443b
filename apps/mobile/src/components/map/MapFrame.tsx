import type { ReactNode } from 'react'
import { View } from 'react-native'
import { radius, themedStyles } from '@/theme'

/** A card of the given height around a map, or else all the room that there is. */
export function MapFrame({ height, children }: { height?: number; children: ReactNode }) {
  const styles = useStyles()
  return <View style={height ? [styles.card, { height }] : styles.fill}>{children}</View>
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  card: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
}))
