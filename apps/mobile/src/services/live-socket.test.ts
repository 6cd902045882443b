import { CLOSE_CODE, SECOND, TICK_AFTER_MS } from '@romp/shared'
import { FakeWire } from '../../test/fake-wire'
import { NOW } from '../../test/samples'
import { HELLO_LIMIT_MS, LiveSocket, LONGEST_RECONNECT_MS } from './live-socket'

jest.useFakeTimers()

const greet = () => FakeWire.latest.deliver({ type: 'hello', serverTime: NOW })

function liveSocket(random = () => 0.5) {
  jest.clearAllTimers()
  FakeWire.all.length = 0
  const onTokenRefused = jest.fn()
  const socket = new LiveSocket({
    url: 'ws://test/ws',
    WebSocket: FakeWire,
    random,
    onTokenRefused,
  })
  socket.start('token')
  greet()
  return { socket, onTokenRefused }
}

function timeToReconnect(code?: number) {
  const droppedAt = Date.now()
  FakeWire.latest.drop(code)
  jest.advanceTimersToNextTimer()
  return Date.now() - droppedAt
}

test('the token goes as a subprotocol, and nothing is sent before hello', () => {
  const { socket } = liveSocket()
  timeToReconnect()
  expect(FakeWire.latest.protocols).toEqual(['romp', 'token'])
  expect(socket.send({ type: 'unwatch.area' })).toBe(false)
  greet()
  expect(socket.send({ type: 'unwatch.area' })).toBe(true)
  expect(FakeWire.latest.sent).toEqual([{ type: 'unwatch.area' }])
})

test('ticks keep it live, and 35 s of silence does not', () => {
  const { socket } = liveSocket()
  for (let tick = 0; tick < 5; tick++) {
    jest.advanceTimersByTime(TICK_AFTER_MS + 2 * SECOND)
    FakeWire.latest.deliver({ type: 'tick', serverTime: NOW })
  }
  expect([socket.status.getState(), FakeWire.all.length]).toEqual(['live', 1])
  jest.advanceTimersByTime(35 * SECOND)
  expect([socket.status.getState(), FakeWire.all.length]).toEqual(['reconnecting', 2])
})

test('a connection that never says hello is tried again', () => {
  liveSocket()
  timeToReconnect()
  jest.advanceTimersByTime(HELLO_LIMIT_MS + 2 * SECOND)
  expect(FakeWire.all.map(({ closed }) => closed)).toEqual([true, true, false])
})

test('reconnects back off with jitter to a ceiling, and start over once live', () => {
  const delaysWith = (share: number) => {
    liveSocket(() => share)
    return Array.from({ length: 7 }, () => timeToReconnect())
  }
  expect(delaysWith(0)).toEqual([300, 600, 1200, 2400, 4800, 7500, 7500])
  expect(delaysWith(1)).toEqual([600, 1200, 2400, 4800, 9600, 15_000, 15_000])
  greet()
  expect(timeToReconnect()).toBe(600)
  greet()
  expect(timeToReconnect(CLOSE_CODE.overLimit)).toBe(LONGEST_RECONNECT_MS)
})

test('after 20 reconnects an event is heard once, and old wires are ignored', () => {
  const { socket } = liveSocket()
  const [heard, opened] = [jest.fn(), jest.fn()]
  socket.on('refresh', heard)
  socket.onOpen(opened)
  for (let round = 0; round < 20; round++) {
    timeToReconnect()
    greet()
  }
  for (const wire of FakeWire.all) wire.deliver({ type: 'refresh' })
  FakeWire.all[0]?.drop()
  expect(heard).toHaveBeenCalledTimes(1)
  expect(opened).toHaveBeenCalledTimes(21)
  expect(socket.isLive).toBe(true)
})

test('it rests offline, and connects at once when the network or the app returns', () => {
  const { socket } = liveSocket()
  socket.setOnline(false)
  jest.advanceTimersByTime(60 * SECOND)
  expect([socket.status.getState(), FakeWire.all.length]).toEqual(['offline', 1])
  socket.setOnline(true)
  greet()
  socket.wake()
  expect([socket.status.getState(), FakeWire.all.length]).toEqual(['live', 2])

  // A suspended app's clock moves while its timers do not.
  jest.setSystemTime(Date.now() + 60 * SECOND)
  socket.wake()
  expect([socket.status.getState(), FakeWire.all.length]).toEqual(['reconnecting', 3])
})

test('a wire that opens after it was given up is closed again', () => {
  const { socket } = liveSocket()
  timeToReconnect()
  const abandoned = FakeWire.latest
  socket.wake()
  abandoned.open()
  FakeWire.latest.open()
  expect([abandoned.closed, FakeWire.latest.closed]).toEqual([true, false])
})

test('a refused token ends it for good', () => {
  const { onTokenRefused } = liveSocket()
  FakeWire.latest.drop(CLOSE_CODE.signedOut)
  jest.advanceTimersByTime(60 * SECOND)
  expect(onTokenRefused.mock.calls).toEqual([['token']])
  expect(FakeWire.all).toHaveLength(1)
})

test('garbage and unknown events are skipped, and the rest of the frame is heard', () => {
  const { socket } = liveSocket()
  const heard = jest.fn()
  socket.on('refresh', heard)
  for (const text of ['{', '{}', '[null, {"type":"newer"}, {"type":"refresh"}]']) {
    FakeWire.latest.deliverText(text)
  }
  expect(heard).toHaveBeenCalledTimes(1)
})
