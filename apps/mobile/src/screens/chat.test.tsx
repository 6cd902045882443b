import { DAY, HOUR, MINUTE, SECOND, TYPING_LASTS_MS, type Thread } from '@romp/shared'
import { act, cleanup, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'
import { ChatEffects } from '@/components/chat/ChatEffects'
import { invalidate } from '@/hooks/api'
import { SOCKET_ANSWER_MS } from '@/hooks/api/chat-writes'
import type { ScreenProps } from '@/navigation'
import { redrawPresence } from '@/store/presence'
import { aMessage, aThread, KIM, ME, THREAD } from '../../test/chat-samples'
import type { Answers } from '../../test/fake-server'
import { FakeWire } from '../../test/fake-wire'
import { emit, renderScreen, setOnline } from '../../test/render-screen'
import { listOf, NOW } from '../../test/samples'
import { ChatScreen } from './ChatScreen'
import { InboxScreen } from './InboxScreen'

jest.useFakeTimers()

const appStateListeners = new Set<(state: AppStateStatus) => void>()
AppState.addEventListener = (_, listener) => {
  appStateListeners.add(listener)
  return { remove: () => void appStateListeners.delete(listener) }
}

const turnApp = (state: AppStateStatus) =>
  act(() => {
    AppState.currentState = state
    for (const listener of [...appStateListeners]) listener(state)
  })

beforeEach(() => {
  jest.setSystemTime(new Date(NOW))
  AppState.currentState = 'active'
})

const ago = (ms: number) => new Date(Date.parse(NOW) - ms).toISOString()
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
/** What a screen reader is given of the Inbox's one row. */
const rowLabel = () =>
  within(screen.getByTestId('thread'))
    .queryAllByLabelText(/./)
    .map(({ props }) => String(props['aria-label']))
    .concat(
      within(screen.getByTestId('thread'))
        .getAllByText(/./)
        .map(({ props }) => String(props.children)),
    )
    .join(', ')
const dots = () => screen.queryAllByTestId(/^dot-/).map(({ props }) => String(props.testID))
const sent = (type: string) =>
  FakeWire.latest.sent.filter((frame) => JSON.stringify(frame).includes(`"type":"${type}"`))
const presence = (lastActiveAt: string | null) =>
  emit({ type: 'presence', userId: KIM, lastActiveAt })

/** Lets time pass with the server ticking, so that the socket stays open. */
async function passLive(ms: number) {
  for (let left = ms; left > 0; left -= 20 * SECOND) {
    await pass(Math.min(left, 20 * SECOND))
    FakeWire.latest.deliver()
  }
}

const Inbox = () => (
  <>
    <InboxScreen />
    <ChatEffects />
  </>
)

const Chat = (props: ScreenProps<'Chat'>) => (
  <>
    <ChatScreen {...props} />
    <ChatEffects />
  </>
)

async function openInbox(thread: Thread) {
  const shown = await renderScreen(Inbox, { answers: { listThreads: listOf(thread) } })
  await pass(1)
  return shown
}

async function openChat(answers?: Answers) {
  const thread = aThread()
  const shown = await renderScreen(Chat, {
    params: { threadId: THREAD },
    answers: {
      listThreads: listOf(thread),
      listMessages: { ...listOf(aMessage(1)), thread },
      ...answers,
    },
  })
  await screen.findByText('Message 1')
  return shown
}

async function write(body: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), body)
  await pass(0)
  fireEvent.press(screen.getByLabelText('Send'))
  await pass(0)
}

describe('a dot', () => {
  test.each([
    ['right', 0],
    ['2 h fast', 2 * HOUR],
    ['2 h slow', -2 * HOUR],
  ])('turns amber on time with no event, on a phone whose clock is %s', async (_, error) => {
    jest.setSystemTime(Date.parse(NOW) + error)
    await openInbox(aThread(ago(5 * MINUTE - SECOND)))
    await pass(SECOND - 10)
    expect(rowLabel()).toContain('Active now, Kim')
    expect(dots()).toEqual(['dot-active', 'dot-active'])
    await pass(10)
    expect(rowLabel()).toContain('Active 5m ago, Kim')
    expect(dots()).toEqual(['dot-recent'])
    expect(screen.queryByText('Active now')).toBeNull()
  })

  test.each([
    [HOUR, 'Active 60m ago', 'Last active 1h ago'],
    [DAY, 'Last active 24h ago', 'Last active 1d ago'],
  ])('at an age of %d ms reads "%s", and then "%s"', async (age, before, after) => {
    await openInbox(aThread(ago(age - 1)))
    expect(rowLabel()).toContain(before)
    await pass(SECOND)
    expect(screen.getByText(after)).toBeTruthy()
    expect(dots()).toEqual([])
  })

  test('is absent for someone never active, comes at once, never goes back, and clears', async () => {
    await openInbox(aThread(null))
    expect(rowLabel()).toBe('Kim, Just now, Message 1')
    await presence(NOW)
    await presence(ago(HOUR))
    expect(dots()).toEqual(['dot-active', 'dot-active'])
    await presence(null)
    expect(dots()).toEqual([])
  })

  test.each([
    ['bring back someone who hid', NOW, null, 0],
    ['clear someone who arrived', null, NOW, 2],
  ])('is not undone by a slow answer that would %s', async (_, answered, heard, count) => {
    const { server } = await openInbox(aThread(answered))
    let release = () => {}
    const held = new Promise<void>((resolve) => (release = resolve))
    server.answer({ listThreads: () => held.then(() => listOf(aThread(answered))) })
    const refreshed = invalidate('listThreads')
    await presence(heard)
    release()
    await act(() => refreshed)
    expect(dots()).toHaveLength(count)
  })

  test('is right on return from the background, where timers stood still', async () => {
    await openInbox(aThread(NOW))
    await turnApp('background')
    jest.setSystemTime(Date.parse(NOW) + 10 * MINUTE)
    await turnApp('active')
    expect(rowLabel()).toContain('Active 10m ago')
  })

  test('is right on a start from the cache with no connection', async () => {
    await openInbox(aThread(ago(DAY)))
    await presence(NOW)
    cleanup()
    redrawPresence({ lastActiveAt: {} })
    await setOnline(false)
    await renderScreen(Inbox)
    await pass(1)
    expect(rowLabel()).toContain('Active now, Kim')
  })
})

test('"Typing…" lapses by itself', async () => {
  await openInbox(aThread(NOW))
  await emit({ type: 'typing', threadId: THREAD, userId: KIM })
  await pass(TYPING_LASTS_MS - 1)
  expect(screen.getByText('Typing…')).toBeTruthy()
  await pass(1)
  expect(screen.queryByText('Typing…')).toBeNull()
})

test('the 60 s refresh mends a message whose event never came', async () => {
  const { server } = await openInbox(aThread())
  const mended = aThread(null, { version: 2, unreadCount: 1, lastMessage: aMessage(2) })
  server.answer({ listThreads: listOf(mended) })
  await passLive(MINUTE + SECOND)
  expect(rowLabel()).toContain('1 unread, Kim, 1m ago, Message 2')
})

test('an app in the background with its socket open neither pings, joins nor reads', async () => {
  const thread = aThread(null, { version: 2, unreadCount: 1, lastMessage: aMessage(2) })
  const { server } = await openChat({ readThread: { version: 2, readSeq: 2, unreadCount: 0 } })
  await passLive(MINUTE)
  expect(sent('presence.ping')).toHaveLength(2)
  expect(sent('join')).toEqual([{ type: 'join', threadId: THREAD }])

  await turnApp('background')
  server.answer({ listMessages: { ...listOf(aMessage(2), aMessage(1)), thread } })
  await emit({ type: 'message', message: aMessage(2) })
  await passLive(3 * MINUTE)
  expect(FakeWire.latest.closed).toBe(false)
  expect([sent('presence.ping').length, sent('leave').length]).toEqual([2, 1])
  expect(server.callsTo('readThread')).toEqual([])

  await turnApp('active')
  expect([sent('presence.ping').length, sent('join').length]).toEqual([3, 2])
  await waitFor(() => expect(server.callsTo('readThread')[0]?.body).toEqual({ seq: 2 }))
})

test('a send that the socket does not answer goes again by HTTP under the same id', async () => {
  const { server } = await openChat({
    sendMessage: ({ body }) => aMessage(2, { ...(body as object), senderId: ME }),
  })
  await write('ok')
  expect(screen.getByText('Sending…')).toBeTruthy()
  await pass(SOCKET_ANSWER_MS + SECOND)
  const [call] = server.callsTo('sendMessage')
  expect(sent('message')).toEqual([
    { type: 'message', threadId: THREAD, ...(call?.body as object) },
  ])
  expect(screen.getAllByText('ok')).toHaveLength(1)
  expect(screen.queryByText('Sending…')).toBeNull()
})
