import { parkInput, placeSummary, point as pointSchema, type Point } from '@romp/shared'
import { useState } from 'react'
import { v4 as uuid } from 'uuid'
import { toast, useDiscardGuard, useSchemaForm } from '@/components/ui'
import { useWrite } from '@/hooks/api'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { useAppNavigation } from '@/navigation'
import { ApiError } from '@/services/api-error'

/** A link's `lat,lng`, if that is what it holds. */
function pointOf(text = ''): Point | undefined {
  const [lat, lng] = text.split(',').map(parseFloat)
  return pointSchema.safeParse({ lat, lng }).data
}

export function useAddPark(at: string | undefined) {
  const navigation = useAppNavigation()
  const { point } = useWhereabouts()
  const [clientId] = useState(() => uuid())
  const add = useWrite('addPark', { quiet: true, invalidates: ['getPins', 'listPlaces'] })
  const form = useSchemaForm(
    parkInput,
    { name: '', ...(pointOf(at) ?? point), fenced: null, water: null },
    async (park) => {
      const { id, name } = await add.mutateAsync({ body: { ...park, clientId } })
      toast(`${name} is on the map`)
      openPark(id)
    },
  )
  const release = useDiscardGuard(form.dirty)

  function openPark(placeId: string) {
    release()
    navigation.replace('ParkDetail', { placeId })
  }

  const [lat, lng] = form.watch(['lat', 'lng'])
  return {
    form,
    openPark,
    pin: { lat, lng },
    movePin(to: Point) {
      form.setValue('lat', to.lat)
      form.setValue('lng', to.lng)
    },
    /** The park that the server took this one for. */
    duplicate: placeSummary.safeParse(add.error instanceof ApiError && add.error.context.place)
      .data,
  }
}
