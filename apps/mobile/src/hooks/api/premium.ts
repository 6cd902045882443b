import { useMutation, useQuery } from '@tanstack/react-query'
import { toast, toastError } from '@/components/ui'
import { billing } from '@/services/billing'
import { CACHE_LIFE_MS, queryClient } from '@/services/query-client'
import { invalidate, keyOf } from './keys'

export const useSubscription = () =>
  useQuery({
    queryKey: keyOf('getSubscription'),
    queryFn: () => billing.getStatus(),
    gcTime: CACHE_LIFE_MS,
    meta: { persist: true },
  })

export function useBilling(action: 'subscribe' | 'restore' | 'manage') {
  return useMutation({
    mutationFn: () => billing[action](),
    async onSuccess(status) {
      queryClient.setQueryData(keyOf('getSubscription'), status)
      await invalidate('getMe', 'getUser', 'getQuestionAllowance')
      if (action === 'subscribe') toast('Welcome to Premium')
      if (action === 'restore')
        toast(status.isPremium ? 'Premium is restored' : 'There is no subscription to restore')
    },
    onError: toastError,
  })
}
