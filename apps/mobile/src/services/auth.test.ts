import AsyncStorage from '@react-native-async-storage/async-storage'
import { HOUR } from '@romp/shared'
import { QueryObserver } from '@tanstack/react-query'
import { waitFor } from '@testing-library/react-native'
import * as SecureStore from 'expo-secure-store'
import { z } from 'zod'
import { keyOf } from '@/hooks/api'
import { defineWrite } from '@/store/outbox'
import { useSession } from '@/store/session'
import { FakeWire } from '../../test/fake-wire'
import { serve, setOnline } from '../../test/render-screen'
import { aDog, anAccount, idOf, listOf } from '../../test/samples'
import { ApiError } from './api-error'
import { beginSession, signOut } from './auth'
import { serverNow } from './clock'
import { request } from './http'
import { queryClient } from './query-client'

const sam = { token: 'sam-token', user: anAccount() }
const kim = { token: 'kim-token', user: anAccount({ id: idOf(2), displayName: 'Kim' }) }

const blocks = defineWrite({
  kind: 'test.block',
  payload: z.string(),
  lane: () => 'blocks',
  send: (userId, { signal }) => request('block', { params: { userId } }, { signal }),
})

const savedText = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
const cachedDogs = () => queryClient.getQueryData(keyOf('listMyDogs'))

/** Sam has a saved answer, an unsaved one, and a write that waits for the network. */
async function leaveSamMidway() {
  const server = serve({
    getMe: () => {
      throw new ApiError('unauthorized', 'Sign in')
    },
  })
  await beginSession(sam)
  queryClient.setQueryData(keyOf('getRoster'), 'a roster')
  await queryClient.fetchQuery({
    queryKey: keyOf('listMyDogs'),
    queryFn: () => listOf(aDog()),
    meta: { persist: true },
  })
  setOnline(false)
  blocks.add(idOf(9))
  await waitFor(async () => expect(await savedText()).toContain('Biscuit'))
  expect(await savedText()).not.toContain('a roster')
  return server
}

async function expire() {
  await expect(request('getMe')).rejects.toMatchObject({ code: 'unauthorized' })
  await waitFor(async () => expect(await SecureStore.getItemAsync('romp.token')).toBeNull())
  expect(useSession.getState()).toMatchObject({ session: null, expired: true })
}

test.each([
  ['signs out', signOut],
  ['gets a 401', expire],
])(
  'one account %s with writes waiting: nothing of it is shown, kept or sent for the next',
  async (_, end) => {
    const server = await leaveSamMidway()
    await end()
    setOnline(true)
    await beginSession(kim)
    blocks.add(idOf(8))
    await waitFor(() => expect(blocks.list()).toEqual([]))

    expect(server.callsTo('block')).toMatchObject([
      { params: { userId: idOf(8) }, token: kim.token },
    ])
    expect(cachedDogs()).toBeUndefined()
    expect(await savedText()).not.toContain(sam.user.id)
  },
)

test('after a 401 the same account takes up its cache and its writes', async () => {
  const server = await leaveSamMidway()
  await expire()
  expect([cachedDogs(), blocks.list()]).toEqual([undefined, []])
  setOnline(true)
  await beginSession({ ...sam, token: 'fresh' })

  expect(cachedDogs()).toEqual(listOf(aDog()))
  await waitFor(() => expect(server.callsTo('block')).toMatchObject([{ token: 'fresh' }]))
})

test('a slow answer or 401 of the last session does not reach the next', async () => {
  let release = () => {}
  const held = new Promise<void>((resolve) => (release = resolve))
  serve({
    listMyDogs: () => held.then(() => listOf(aDog())),
    getMe: () => held.then(() => Promise.reject(new ApiError('unauthorized', 'Sign in'))),
  })
  await beginSession(sam)
  const slow = Promise.allSettled([request('listMyDogs'), request('getMe')])
  await signOut()
  await beginSession(kim)
  release()

  expect(await slow).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }])
  expect(useSession.getState().session?.token).toBe(kim.token)
})

test("the clock follows the server's when the phone's is 2 h off", async () => {
  serve({})
  await beginSession(sam)
  const phone = jest.spyOn(Date, 'now').mockReturnValue(10 * HOUR)
  FakeWire.latest.deliver({ type: 'hello', serverTime: new Date(8 * HOUR) })
  expect(serverNow()).toBe(8 * HOUR)
  phone.mockRestore()
})

test('a refresh during a first load is not lost', async () => {
  serve({})
  await beginSession(sam)
  const queryFn = jest.fn().mockResolvedValueOnce('from before').mockResolvedValue('from after')
  const observer = new QueryObserver(queryClient, { queryKey: keyOf('getUser'), queryFn })
  const stop = observer.subscribe(() => undefined)
  FakeWire.latest.deliver({ type: 'refresh' })
  await waitFor(() => expect(observer.getCurrentResult().data).toBe('from after'))
  stop()
})
