import type { Context } from '../context'
import { requireMember } from '../services/chat/membership'
import { messageSent, sendMessage } from '../services/chat/sending'
import { personTyped } from '../services/presence/activity'
import type { Connection } from './connection'
import type { Hub } from './hub'
import { frameOf } from './tell'

export function serveChatLive(hub: Hub, ctx: Context): void {
  const openThreads = new WeakMap<Connection, { threadId: string; peerId: string }>()

  async function sideOf(connection: Connection, threadId: string) {
    const open = openThreads.get(connection)
    if (open?.threadId === threadId) return open
    const { peerId } = await requireMember(ctx, connection.userId, threadId)
    return { threadId, peerId }
  }

  hub.onFrame('join', async (connection, { threadId }) => {
    openThreads.delete(connection)
    openThreads.set(connection, await sideOf(connection, threadId))
  })
  hub.onFrame('leave', (connection) => void openThreads.delete(connection))
  hub.onFrame('message', async ({ userId }, frame) => {
    await sendMessage(ctx, userId, frame.threadId, frame)
  })
  hub.onFrame('typing', async (connection, { threadId }) => {
    personTyped.publish(ctx, { ...(await sideOf(connection, threadId)), userId: connection.userId })
  })

  messageSent.subscribe(ctx, ({ threadId, senderId, peerId, event, notice }) => {
    const frame = frameOf([event])
    for (const socket of hub.socketsOf(peerId)) {
      const isReading = openThreads.get(socket)?.threadId === threadId
      socket.write(notice && !isReading ? frameOf([event, notice]) : frame)
    }
    for (const socket of hub.socketsOf(senderId)) socket.write(frame)
  })
}
