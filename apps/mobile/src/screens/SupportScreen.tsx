import { MyTickets } from '@/components/premium/MyTickets'
import { TicketForm } from '@/components/premium/TicketForm'
import { Screen, Text } from '@/components/ui'
import { useMe } from '@/hooks/api/account'

export function SupportScreen() {
  return (
    <Screen offline="Offline · sending needs a connection">
      <Text color="textSecondary">
        {useMe().isPremium
          ? 'With Premium, your message goes to the front of the line.'
          : 'Tell us what is wrong, and we will reply here. Premium members are answered first.'}
      </Text>
      <TicketForm />
      <MyTickets />
    </Screen>
  )
}
