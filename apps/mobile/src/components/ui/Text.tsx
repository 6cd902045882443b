import type { Colors } from '@romp/shared'
import { Text as NativeText, type TextProps } from 'react-native'
import { typeScale, useTheme } from '@/theme'

interface Props extends TextProps {
  variant?: keyof typeof typeScale
  color?: keyof Colors
  bold?: boolean
  center?: boolean
}

export function Text({ variant = 'body', color = 'text', bold, center, style, ...rest }: Props) {
  const { colors } = useTheme()
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        { color: colors[color], flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        bold && { fontWeight: '600' },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  )
}
