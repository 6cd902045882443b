import { QueryClient } from '@tanstack/react-query'
import { MINUTE } from '@romp/shared'

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'offlineFirst', refetchInterval: MINUTE },
  },
})
