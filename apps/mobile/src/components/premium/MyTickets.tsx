import type { Ticket, TicketState } from '@romp/shared'
import {
  Badge,
  Button,
  Card,
  Divider,
  QueryView,
  Row,
  Section,
  Stack,
  Text,
  type BadgeProps,
} from '@/components/ui'
import { usePages } from '@/hooks/api'
import { formatDate } from '@/lib/format'

const STATES: Record<TicketState, BadgeProps> = {
  open: { label: 'Waiting', tone: 'warning' },
  answered: { label: 'Answered', tone: 'success' },
  closed: { label: 'Closed' },
}

function TicketCard({
  ticket: { subject, message, reply, state, priority, createdAt },
}: {
  ticket: Ticket
}) {
  return (
    <Card>
      <Stack gap="sm">
        <Row wrap>
          <Badge {...STATES[state]} />
          {priority && <Badge label="Priority" />}
          <Text variant="small" color="textSecondary">
            {formatDate(createdAt)}
          </Text>
        </Row>
        <Text bold>{subject}</Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
        {reply !== null && (
          <>
            <Divider />
            <Text variant="small" bold>
              Support replied
            </Text>
            <Text selectable>{reply}</Text>
          </>
        )}
      </Stack>
    </Card>
  )
}

export function MyTickets() {
  const tickets = usePages('listMyTickets', {}, { persist: true, staleTime: 0 })
  if (tickets.items?.length === 0) return null
  return (
    <Section title="Your requests">
      <QueryView query={tickets}>
        {() => tickets.items?.map((ticket) => <TicketCard key={ticket.id} ticket={ticket} />)}
      </QueryView>
      {tickets.hasNextPage && (
        <Button
          variant="ghost"
          label="Show older"
          busy={tickets.isFetchingNextPage}
          onPress={() => void tickets.fetchNextPage()}
        />
      )}
    </Section>
  )
}
