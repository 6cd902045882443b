import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { radius, space, themedStyles } from '@/theme'
import { Divider } from './Layout'
import { Touchable } from './Touchable'

interface Props extends Pick<ViewProps, 'style' | 'children' | 'testID' | 'aria-label'> {
  /** A card that is pressed must hold no other control. */
  onPress?: () => void
  /** No padding, for pictures and rows that reach the edge. */
  flush?: boolean
}

export function Card({ onPress, flush, style, ...rest }: Props) {
  const styles = useStyles()
  const look = [styles.card, !flush && styles.padded, style]
  if (onPress) return <Touchable wide onPress={onPress} style={look} {...rest} />
  return <View style={look} {...rest} />
}

/** Rows in one card, with a hairline between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card flush>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.lg,
    overflow: 'hidden',
  },
  padded: { padding: space.lg, gap: space.md },
}))
