import { MINUTE, type Account } from '@romp/shared'
import { useQuery } from '@tanstack/react-query'
import { createContext, use } from 'react'
import { setServerTime } from '@/services/clock'
import { request } from '@/services/http'
import { CACHE_LIFE_MS, queryClient } from '@/services/query-client'
import { keyOf } from './keys'
import { useWrite } from './route'

export const AccountContext = createContext<Account | null>(null)

/** The signed-in account. Every screen after Sign-in has one. */
export function useMe(): Account {
  const me = use(AccountContext)
  if (!me) throw new Error('useMe needs a signed-in account')
  return me
}

export const setMe = (me: Account) => queryClient.setQueryData(keyOf('getMe'), me)

export const useUpdateMe = ({ quiet = false } = {}) =>
  useWrite('updateMe', { quiet, onSuccess: setMe, invalidates: ['getUser'] })

export const useServerInfo = () =>
  useQuery({
    queryKey: keyOf('getServerInfo'),
    queryFn: async () => {
      const info = await request('getServerInfo')
      setServerTime(info.serverTime)
      return info
    },
    staleTime: 10 * MINUTE,
    gcTime: CACHE_LIFE_MS,
    meta: { persist: true },
  })
