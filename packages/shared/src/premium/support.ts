import { z } from 'zod'
import { byId, clientId, id, listOf, pageQuery, requiredText, time } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { person } from '../people'

const MAX_SUPPORT_LENGTH = 4000

export const ticketState = z.enum(['open', 'answered', 'closed'])

export const ticketInput = z.object({
  subject: requiredText(100, 'Say what this is about'),
  message: requiredText(MAX_SUPPORT_LENGTH, 'Tell us what happened'),
})

export const ticketReply = z.object({ reply: requiredText(MAX_SUPPORT_LENGTH, 'Write a reply') })

export const ticket = z.object({
  id,
  subject: z.string(),
  message: z.string(),
  /** The sender was premium when they sent it. */
  priority: z.boolean(),
  state: ticketState,
  reply: z.string().nullable(),
  createdAt: time,
  resolvedAt: time.nullable(),
})

export const queuedTicket = ticket.extend({ sender: person })

export type TicketState = z.output<typeof ticketState>
export type TicketInput = z.output<typeof ticketInput>
export type Ticket = z.output<typeof ticket>

export const supportRoutes = {
  addTicket: {
    method: 'POST',
    path: '/support/tickets',
    summary: 'Writes to support.',
    access: 'user',
    body: ticketInput.extend({ clientId }),
    answer: ticket,
  },
  listMyTickets: {
    method: 'GET',
    path: '/support/tickets',
    summary: 'Your support requests and their replies, newest first.',
    access: 'user',
    query: z.object(pageQuery(20)),
    answer: listOf(ticket),
  },
  listSupportQueue: {
    method: 'GET',
    path: '/admin/support',
    summary:
      'Requests in one state. Open ones come premium first, then oldest first; others newest first.',
    access: 'admin',
    query: z.object({ state: ticketState.default('open'), ...pageQuery(50) }),
    answer: listOf(queuedTicket).extend({ counts: z.record(ticketState, z.int()) }),
  },
  answerTicket: {
    method: 'POST',
    path: '/admin/support/:id/reply',
    summary: 'Answers an open request, and notifies its sender.',
    access: 'admin',
    params: byId,
    body: ticketReply,
    answer: ticket,
  },
  closeTicket: {
    method: 'POST',
    path: '/admin/support/:id/close',
    summary: 'Closes an open request without a reply.',
    access: 'admin',
    params: byId,
    answer: ticket,
  },
} as const satisfies RouteTable
