import { openState, type Place } from '@romp/shared'
import type { ComponentProps } from 'react'
import { Text } from '@/components/ui'
import { useNow } from '@/hooks/use-now'
import { nextChangeOf } from './words'

interface Props {
  place: Pick<Place, 'hoursJson' | 'timeZone'>
  variant?: ComponentProps<typeof Text>['variant']
}

/** "Open now · Closes 6:00 PM", or nothing when the hours cannot be read. */
export function OpenNow({ place, variant = 'small' }: Props) {
  const state = openState(place, useNow())
  if (!state) return null
  const next = nextChangeOf(state)
  return (
    <Text variant={variant} color="textSecondary">
      <Text variant={variant} bold color={state.isOpen ? 'greenText' : 'danger'}>
        {state.isOpen ? 'Open now' : 'Closed'}
      </Text>
      {next && ` · ${next}`}
    </Text>
  )
}
