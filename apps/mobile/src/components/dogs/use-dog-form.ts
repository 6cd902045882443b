import { dogInput, type OwnDog } from '@romp/shared'
import { format } from 'date-fns'
import { useState } from 'react'
import { v4 as uuid } from 'uuid'
import { useSchemaForm } from '@/components/ui'
import { saveDog } from '@/hooks/api/dogs'
import { serverNow } from '@/services/clock'

export const today = () => format(serverNow(), 'yyyy-MM-dd')

const bornAlready = dogInput.refine(({ birthDate }) => !birthDate || birthDate <= today(), {
  path: ['birthDate'],
  error: 'This date has not come yet',
})

const BLANK = {
  name: '',
  breed: '',
  notes: '',
  birthDate: null,
  photoUrl: null,
  size: null,
  temperament: null,
}

/** Edits `dog`, or adds one. Saving twice adds one dog, so a failed save can be repeated. */
export function useDogForm(dog: OwnDog | undefined, onSaved: () => unknown) {
  const [clientId] = useState(() => uuid())
  const [uploading, setUploading] = useState(false)
  const form = useSchemaForm(bornAlready, dog ?? BLANK, async (values) => {
    await saveDog(dog ? { id: dog.id } : { clientId }, values)
    await onSaved()
  })
  return { ...form, uploading, setUploading }
}

export type DogForm = ReturnType<typeof useDogForm>
