import { Badge, Row, Text } from '@/components/ui'
import { useServerInfo } from '@/hooks/api/account'

/** A tab's title, marked in the demo so that nobody takes its dogs for real ones. */
export function HeaderTitle({ title }: { title: string }) {
  const isDemo = !!useServerInfo().data?.demo
  return (
    <Row>
      <Text variant="title" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {isDemo && <Badge tone="warning" label="Demo" />}
    </Row>
  )
}
