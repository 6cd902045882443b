import { ticketReply, type Person, type Ticket } from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Badge } from '../../components/ui/Badge'
import { Field } from '../../components/ui/Field'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  { status: 'open', label: 'Open', empty: 'Requests from the app appear here.' },
  { status: 'answered', label: 'Answered', empty: 'No request has been answered yet.' },
  { status: 'closed', label: 'Closed', empty: 'No request has been closed without a reply.' },
] as const

export function SupportPage() {
  return (
    <Page title="Support" about="Premium members come first, then whoever has waited longest.">
      <Queue
        tabs={TABS}
        load={({ status, cursor }) =>
          request('listSupportQueue', { query: { state: status, cursor } })
        }
      >
        {(ticket) => <TicketCard ticket={ticket} sender={ticket.sender} />}
      </Queue>
    </Page>
  )
}

function TicketCard({ ticket, sender }: { ticket: Ticket; sender: Person }) {
  return (
    <ItemCard
      person={sender}
      title={ticket.subject}
      subtitle={`${sender.displayName} · ${formatTime(ticket.createdAt)}`}
      badges={ticket.priority && <Badge tone="warning">Premium</Badge>}
      facts={{ Message: ticket.message, Reply: ticket.reply }}
      actions={
        ticket.state === 'open' && (
          <>
            <ActionDialog
              label="Reply"
              tone="primary"
              title={`Reply to ${sender.displayName}`}
              description={ticket.message}
              schema={ticketReply}
              act={(body) => request('answerTicket', { params: ticket, body })}
              done="Reply sent"
            >
              <Field
                name="reply"
                label="Your reply"
                help="They are notified in the app."
                rows={6}
              />
            </ActionDialog>
            <ActionDialog
              label="Close request"
              title="Close it without a reply?"
              description={`${sender.displayName} is not notified.`}
              schema={NO_FIELDS}
              act={() => request('closeTicket', { params: ticket })}
              done="Request closed"
            />
          </>
        )
      }
    />
  )
}
