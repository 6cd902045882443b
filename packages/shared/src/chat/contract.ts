import { z } from 'zod'
import { byId, id, listOf, pageQuery } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { HOUR } from '../time'
import { message, messageBody, MESSAGE_LIMIT, messageInput, readState, thread } from './schemas'

export const THREADS_PAGE_SIZE = 30
export const MESSAGES_PAGE_SIZE = 40

export const chatRoutes = {
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'Your thread with a person, made if need be. They see it once it holds a message.',
    access: 'user',
    limit: { count: 600, windowMs: HOUR },
    body: z.object({ userId: id }),
    answer: thread,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'Your threads, latest message first.',
    access: 'user',
    query: z.object(pageQuery(THREADS_PAGE_SIZE)),
    answer: listOf(thread),
  },
  listThreadHighlights: {
    method: 'GET',
    path: '/threads/highlights',
    summary: 'Your unread threads and those with someone active now, however far down they lie.',
    access: 'user',
    answer: listOf(thread),
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A thread's messages, newest first.",
    access: 'user',
    params: byId,
    query: z.object(pageQuery(MESSAGES_PAGE_SIZE)),
    answer: listOf(message).extend({ thread }),
  },
  sendMessage: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Sends a message, as the `message` frame does.',
    access: 'user',
    params: byId,
    body: messageInput,
    answer: message,
  },
  readThread: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Marks a thread as read up to a `seq`.',
    access: 'user',
    params: byId,
    body: z.object({ seq: z.int32().min(0) }),
    answer: readState,
  },
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: 'Changes the text of your message.',
    access: 'user',
    limit: MESSAGE_LIMIT,
    params: byId,
    body: z.object({ body: messageBody }),
    answer: message,
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Deletes your message for both of you.',
    access: 'user',
    params: byId,
    answer: message,
  },
} as const satisfies RouteTable
