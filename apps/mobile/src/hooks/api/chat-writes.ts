import { CHAT_UPLOAD_TIMEOUT_MS, SECOND, type Message, type Thread } from '@romp/shared'
import { z } from 'zod'
import { lastSeqOf } from '@/lib/chat-sync'
import { stopperOf } from '@/lib/listeners'
import { ApiError } from '@/services/api-error'
import { threadEvents } from '@/services/chat-events'
import { request } from '@/services/http'
import { pickedFile, uploadFile, type PickedFile } from '@/services/media'
import { socket } from '@/services/socket'
import { defineWrite } from '@/store/outbox'

/** After this long the socket may be dead without knowing it, and HTTP takes over. */
export const SOCKET_ANSWER_MS = 4 * SECOND

interface Outgoing {
  clientId: string
  body?: string
  photoUrl?: string
}

async function uploadInTime(file: PickedFile, dropped: AbortSignal): Promise<string> {
  const upload = new AbortController()
  const abort = () => upload.abort()
  const timer = setTimeout(abort, CHAT_UPLOAD_TIMEOUT_MS)
  dropped.addEventListener('abort', abort)
  try {
    return (await uploadFile(file, { signal: upload.signal })).url
  } finally {
    clearTimeout(timer)
    dropped.removeEventListener('abort', abort)
  }
}

/** Gives undefined when no answer came, and then the message may or may not have been stored. */
function sendBySocket(threadId: string, outgoing: Outgoing) {
  const stops: (() => void)[] = []
  return new Promise<Message | undefined>((resolve, reject) => {
    const giveUp = () => resolve(undefined)
    const timer = setTimeout(giveUp, SOCKET_ANSWER_MS)
    stops.push(
      () => clearTimeout(timer),
      socket.status.subscribe(giveUp),
      socket.on('message', ({ message }) => {
        if (message.clientId === outgoing.clientId) resolve(message)
      }),
      socket.on('error', ({ clientId, code, message, context }) => {
        if (clientId === outgoing.clientId) reject(new ApiError(code, message, context))
      }),
    )
    if (!socket.send({ type: 'message', threadId, ...outgoing })) giveUp()
  }).finally(stopperOf(stops))
}

export const unsentMessages = defineWrite({
  kind: 'message',
  payload: z.object({
    threadId: z.string(),
    body: z.string().optional(),
    photo: pickedFile.optional(),
    photoUrl: z.string().optional(),
  }),
  lane: ({ threadId }) => `chat.${threadId}`,
  async send(payload, { clientId, signal, save }) {
    const { threadId, body, photo } = payload
    const photoUrl = payload.photoUrl ?? (photo && (await uploadInTime(photo, signal)))
    if (photoUrl !== payload.photoUrl) await save({ ...payload, photoUrl })
    const outgoing = { clientId, body, photoUrl }
    if (signal.aborted || (await sendBySocket(threadId, outgoing))) return
    const parts = { params: { id: threadId }, body: outgoing }
    threadEvents.emit({ type: 'message', message: await request('sendMessage', parts, { signal }) })
  },
})

const unsentReads = defineWrite({
  kind: 'thread.read',
  payload: z.object({ id: z.string(), seq: z.int() }),
  lane: ({ id }) => `read.${id}`,
  subject: ({ id }) => id,
  async send({ id, seq }, { signal }) {
    const state = await request('readThread', { params: { id }, body: { seq } }, { signal })
    threadEvents.emit({ type: 'thread.read', threadId: id, ...state })
  },
  // The thread is gone, and its count with it.
  onRefused: () => undefined,
})

/** Clears the count here at once, and on the other devices when there is a connection. */
export function markRead(thread: Thread) {
  const { id, version } = thread
  const readSeq = lastSeqOf(thread)
  threadEvents.emit({ type: 'thread.read', threadId: id, version, readSeq, unreadCount: 0 })
  unsentReads.add({ id, seq: readSeq })
}
