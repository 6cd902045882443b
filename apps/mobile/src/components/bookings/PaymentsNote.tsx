import { Text } from '@/components/ui'
import { useServerInfo } from '@/hooks/api/account'

/** Every screen that shows money says when none of it is real. */
export function PaymentsNote() {
  const payments = useServerInfo().data?.payments
  if (payments === undefined) return null
  return (
    <Text variant="small" color="textSecondary" center>
      {payments === 'local' ? 'Test payments: no money moves.' : 'Bookings are not open here yet.'}
    </Text>
  )
}
