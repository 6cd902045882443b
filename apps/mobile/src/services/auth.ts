import { SECOND, type Answer } from '@romp/shared'
import { focusManager } from '@tanstack/react-query'
import { setMe } from '@/hooks/api/account'
import { forgetLink } from '@/navigation/link-source'
import { outbox } from '@/store/outbox'
import { tokenRefusals, useSession, type Session } from '@/store/session'
import { openAccountStorage, wipeAccounts } from './account-storage'
import { restoreClock, setServerTime } from './clock'
import { deviceStorage } from './device-storage'
import { onForegroundChange } from './foreground'
import { request } from './http'
import { dropFilesOf, wipeKeptFiles } from './media/kept-files'
import { isOnline, onOnlineChange } from './online'
import { clearPictures } from './picture-cache'
import { queryClient, resumeCache } from './query-client'
import { socket } from './socket'

const TOKEN_KEY = 'romp.token'
const ACCOUNT_KEY = 'romp.account-id'
const SIGN_OUT_WAIT_MS = 4 * SECOND

let stops: (() => void)[] = []

outbox.removals.add(dropFilesOf)

const wipeDevice = (keep?: { except: string }) =>
  Promise.all([wipeAccounts(deviceStorage.data, keep), wipeKeptFiles(keep)])

function catchUp() {
  outbox.flush()
  void queryClient.invalidateQueries()
}

function goLive({ token }: Session) {
  socket.setOnline(isOnline())
  socket.start(token)
  outbox.flush()
  return [
    socket.on('hello', ({ serverTime }) => setServerTime(serverTime)),
    socket.on('tick', ({ serverTime }) => setServerTime(serverTime)),
    socket.on('refresh', catchUp),
    socket.onOpen(catchUp),
    onOnlineChange((online) => {
      socket.setOnline(online)
      outbox.flush()
    }),
    onForegroundChange((foreground) => {
      focusManager.setFocused(foreground)
      if (foreground) socket.wake()
    }),
    tokenRefusals.add((refused) => {
      if (refused === token) void endSession({ expired: true })
    }),
    () => socket.stop(),
    () => focusManager.setFocused(undefined),
  ]
}

async function openSession(session: Session, beforeShowing?: () => void) {
  await wipeDevice({ except: session.accountId })
  await deviceStorage.data.setItem(ACCOUNT_KEY, session.accountId)
  await deviceStorage.secrets.setItem(TOKEN_KEY, session.token)
  const { storage, close } = openAccountStorage(deviceStorage.data, session.accountId)
  const stopSaving = await resumeCache(storage)
  await outbox.open(storage)
  beforeShowing?.()
  useSession.setState({ session, expired: false })
  stops = [close, stopSaving, () => outbox.close(), ...goLive(session)]
}

async function readSavedSession(): Promise<Session | undefined> {
  const token = await deviceStorage.secrets.getItem(TOKEN_KEY)
  if (token === null) return undefined
  // iOS keeps the keychain through a reinstall, so a token can outlive everything else.
  const accountId =
    (await deviceStorage.data.getItem(ACCOUNT_KEY)) ?? (await request('getMe', {}, { token })).id
  return { token, accountId }
}

/** An expired session leaves its cache and unsent writes, for the same account to take up again. */
export async function endSession({ expired = false } = {}) {
  const { session } = useSession.getState()
  for (const stop of stops.splice(0)) stop()
  if (!expired) forgetLink()
  useSession.setState({ session: null, expired })
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'getServerInfo' })
  queryClient.getMutationCache().clear()
  // Another browser tab may have signed in since.
  if ((await deviceStorage.secrets.getItem(TOKEN_KEY)) !== session?.token) return
  await deviceStorage.secrets.removeItem(TOKEN_KEY)
  await deviceStorage.data.removeItem(ACCOUNT_KEY)
  if (!expired) await Promise.all([wipeDevice(), clearPictures()])
}

export async function restoreSession() {
  try {
    const [session] = await Promise.all([readSavedSession(), restoreClock()])
    if (session) await openSession(session)
  } catch {
    // The saved session cannot be read or was refused, and signing in again mends that.
  }
  useSession.setState({ restored: true })
}

export async function beginSession({ token, user }: Answer<'signIn'>, { isDemo = false } = {}) {
  deviceStorage.keepToTab(isDemo)
  await openSession({ token, accountId: user.id }, () => setMe(user))
}

/** Works offline too: the device forgets the token whether or not the server heard. */
export async function signOut() {
  socket.stop()
  await request('signOut', {}, { timeoutMs: SIGN_OUT_WAIT_MS }).catch(() => undefined)
  await endSession()
}

export async function deleteAccount() {
  const { session } = useSession.getState()
  // The server closes the socket before it answers, which would read as an expired session.
  socket.stop()
  try {
    await request('deleteMe')
  } catch (error) {
    if (session && session === useSession.getState().session) socket.start(session.token)
    throw error
  }
  await endSession()
}
