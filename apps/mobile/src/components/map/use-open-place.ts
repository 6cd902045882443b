import type { Pin } from '@romp/shared'
import { useCallback } from 'react'
import { useAppNavigation } from '@/navigation'

export function useOpenPlace() {
  const navigation = useAppNavigation()
  return useCallback(
    ({ id: placeId, kind }: Pick<Pin, 'id' | 'kind'>) =>
      navigation.navigate(kind === 'park' ? 'ParkDetail' : 'PlaceDetail', { placeId }),
    [navigation],
  )
}
