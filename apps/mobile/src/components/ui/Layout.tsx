import type { ReactNode } from 'react'
import { View, type FlexStyle, type ViewProps } from 'react-native'
import { space, useTheme } from '@/theme'
import { Text } from './Text'

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none'
  padding?: keyof typeof space
  align?: FlexStyle['alignItems']
  justify?: FlexStyle['justifyContent']
  wrap?: boolean
  /** Takes the room that is left. */
  grow?: boolean
}

export function Stack({ gap = 'md', padding, align, justify, wrap, grow, style, ...rest }: Props) {
  return (
    <View
      {...rest}
      style={[
        { alignItems: align, justifyContent: justify },
        gap !== 'none' && { gap: space[gap] },
        padding && { padding: space[padding] },
        wrap && { flexWrap: 'wrap' },
        grow && { flex: 1, minWidth: 0 },
        style,
      ]}
    />
  )
}

export function Row({ style, ...rest }: Props) {
  return <Stack gap="sm" align="center" {...rest} style={[{ flexDirection: 'row' }, style]} />
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />
}

interface SectionProps {
  title: string
  action?: ReactNode
  children: ReactNode
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  )
}
