import { BOOKING_FEE_PERCENT, formatCents } from '@romp/shared'
import { StyleSheet } from 'react-native'
import { Card, Divider, Row, Stack, Text } from '@/components/ui'

export const FEE_LABEL = `Booking fee (${BOOKING_FEE_PERCENT}%)`

export interface MoneyLine {
  label: string
  cents: number
}

function Line({ label, cents, bold }: MoneyLine & { bold?: boolean }) {
  return (
    <Row accessible justify="space-between" align="flex-start">
      <Text bold={bold} color={bold ? 'text' : 'textSecondary'}>
        {label}
      </Text>
      <Text bold={bold} style={styles.amount}>
        {formatCents(cents)}
      </Text>
    </Row>
  )
}

/** The parts of a sum, above the sum. */
export function MoneyCard({ parts, total }: { parts: MoneyLine[]; total: MoneyLine }) {
  return (
    <Card testID="money">
      <Stack gap="sm">
        {parts.map((part) => (
          <Line key={part.label} {...part} />
        ))}
        {parts.length > 0 && <Divider />}
        <Line bold {...total} />
      </Stack>
    </Card>
  )
}

const styles = StyleSheet.create({ amount: { flexShrink: 0, fontVariant: ['tabular-nums'] } })
