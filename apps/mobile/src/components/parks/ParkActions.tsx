import type { Place } from '@romp/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { Button } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { useMyVisits } from '@/hooks/api/visits'
import { CheckInSheet } from './CheckInSheet'
import { VisitRow } from './VisitRow'
import { namesOf } from './words'

/** Check in, or the visit that is under way here. */
export function ParkActions({ park }: { park: Place }) {
  const [isCheckingIn, setCheckingIn] = useState(false)
  const dogs = useMyDogs().data?.items ?? []
  const { visits, now } = useMyVisits()
  const here = visits.filter(({ place }) => place.id === park.id)
  const present = here.flatMap(({ dogIds }) => dogIds)
  const open = () => setCheckingIn(true)

  function titleOf(dogIds: string[]) {
    const names = dogs.filter(({ id }) => dogIds.includes(id)).map(({ name }) => name)
    return `${namesOf(names)} ${dogIds.length > 1 ? 'are' : 'is'} checked in`
  }

  return (
    <>
      {here.map((visit) => (
        <VisitRow key={visit.dogIds[0]} visit={visit} now={now} title={titleOf(visit.dogIds)} />
      ))}
      {here.length === 0 && <Button label="Check in" icon={MapPin} onPress={open} />}
      {here.length > 0 && dogs.length > present.length && (
        <Button compact variant="ghost" label="Check in another dog" onPress={open} />
      )}
      {isCheckingIn && (
        <CheckInSheet park={park} present={present} onClose={() => setCheckingIn(false)} />
      )}
    </>
  )
}
