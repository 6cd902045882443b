import { assistantRoutes } from '@romp/shared'
import { getAllowance } from '../services/assistant/allowance'
import { askAssistant } from '../services/assistant/assistant'
import { clearMessages, listMessages } from '../services/assistant/conversation'
import { implement } from './endpoint'

export const assistantEndpoints = implement(assistantRoutes, {
  askAssistant: (ctx, { user, body }) => askAssistant(ctx, user, body),
  listAssistantMessages: (ctx, { user, query }) => listMessages(ctx, user.id, query),
  clearAssistantMessages: (ctx, { user, query }) => clearMessages(ctx, user.id, query.dogId),
  getQuestionAllowance: (ctx, { user }) => getAllowance(ctx, user),
})
