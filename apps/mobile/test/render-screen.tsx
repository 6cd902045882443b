import { NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { Account, ProducedEvent } from '@romp/shared'
import { onlineManager } from '@tanstack/react-query'
import { act, cleanup, configure, render } from '@testing-library/react-native'
import type { ComponentType } from 'react'
import { AccountGate } from '@/components/shell/AccountGate'
import { Providers } from '@/components/shell/Providers'
import { closeOverlays } from '@/components/ui/overlays'
import { navigationRef } from '@/navigation'
import { beginSession, endSession } from '@/services/auth'
import { http } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { fakeServer, type Answers } from './fake-server'
import { FakeWire } from './fake-wire'
import { anAccount, listOf, NOW } from './samples'

configure({ asyncUtilTimeout: 20_000 })

// The real client, cache and outbox update screens in their own time, so tests wait with `findBy`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }))

afterEach(async () => {
  cleanup()
  closeOverlays()
  await endSession()
  queryClient.clear()
  onlineManager.setOnline(true)
})

/** Puts a fake server behind the app's real client, with the answers that every screen wants. */
export function serve(answers: Answers, me = anAccount()) {
  const server = fakeServer({
    getMe: me,
    getServerInfo: { serverTime: NOW, payments: 'local', demo: null },
    listMyDogs: listOf(),
    listNotifications: { ...listOf<never>(), unreadCount: 0 },
    ...answers,
  })
  http.defaults.adapter = server.adapter
  return server
}

export const emit = (...events: ProducedEvent[]) => act(() => FakeWire.latest.deliver(...events))
export const setOnline = (online: boolean) => act(() => onlineManager.setOnline(online))

const Stack = createNativeStackNavigator()
const Behind = () => null

interface Options {
  params?: object
  me?: Partial<Account>
  answers?: Answers
}

/**
 * Shows one screen or component, signed in and live at `NOW`, over the real client, cache, socket
 * and outbox. Navigation to any other screen is recorded in `opened`.
 */
export async function renderScreen(Subject: ComponentType<never>, options: Options = {}) {
  const me = anAccount(options.me)
  const server = serve(options.answers ?? {}, me)
  const opened: unknown[] = []
  await beginSession({ token: 'token', user: me })
  FakeWire.latest.deliver({ type: 'hello', serverTime: NOW })

  const routes = [{ name: 'Behind' }, { name: 'Subject', params: options.params }]
  render(
    <Providers>
      <AccountGate>
        <NavigationContainer
          ref={navigationRef}
          initialState={{ routes }}
          onUnhandledAction={({ payload }) => opened.push(payload)}
        >
          <Stack.Navigator>
            <Stack.Screen name="Behind" component={Behind} />
            <Stack.Screen name="Subject" component={Subject as ComponentType} />
          </Stack.Navigator>
        </NavigationContainer>
      </AccountGate>
    </Providers>,
  )
  await act(() => Promise.resolve())
  return { server, me, opened, wentBack: () => navigationRef.getRootState()?.routes.length === 1 }
}
