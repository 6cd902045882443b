import type { Answer } from '@romp/shared'
import { beginSession } from '@/services/auth'
import { useServerInfo } from './account'
import { useWrite } from './route'

export function useSignIn() {
  const isDemo = !!useServerInfo().data?.demo
  const onSuccess = (answer: Answer<'signIn'>) => beginSession(answer, { isDemo })
  return {
    signIn: useWrite('signIn', { onSuccess, quiet: true }),
    signUp: useWrite('signUp', { onSuccess, quiet: true }),
    signInAsSample: useWrite('signInAsSample', { onSuccess }),
  }
}
