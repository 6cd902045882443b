import { chatRoutes } from '@romp/shared'
import { deleteMessage, editMessage } from '../services/chat/changing'
import { listMessages, markThreadRead } from '../services/chat/reading'
import { sendMessage } from '../services/chat/sending'
import { listHighlights, listThreads, openThread } from '../services/chat/threads'
import { implement } from './endpoint'

export const chatEndpoints = implement(chatRoutes, {
  openThread: (ctx, { user, body }) => openThread(ctx, user.id, body.userId),
  listThreads: (ctx, { user, query }) => listThreads(ctx, user.id, query),
  listThreadHighlights: (ctx, { user }) => listHighlights(ctx, user.id),
  listMessages: (ctx, { user, params, query }) => listMessages(ctx, user.id, params.id, query),
  sendMessage: (ctx, { user, params, body }) => sendMessage(ctx, user.id, params.id, body),
  readThread: (ctx, { user, params, body }) => markThreadRead(ctx, user.id, params.id, body.seq),
  editMessage: (ctx, { user, params, body }) => editMessage(ctx, user.id, params.id, body.body),
  deleteMessage: (ctx, { user, params }) => deleteMessage(ctx, user.id, params.id),
})
