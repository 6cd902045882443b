import { z } from 'zod'
import { byId, clientId, id, listOf, requiredText, text } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { uploadUrl } from '../media'

export const MAX_DOGS = 20

export const dogSize = z.enum(['small', 'medium', 'large', 'giant'])
export const temperament = z.enum(['friendly', 'needs_space', 'in_training'])

export type DogSize = z.output<typeof dogSize>
export type Temperament = z.output<typeof temperament>

export const SIZE_LABEL: Record<DogSize, string> = {
  small: 'Small',
  medium: 'Medium',
  large: 'Large',
  giant: 'Giant',
}

export const TEMPERAMENT_LABEL: Record<Temperament, string> = {
  friendly: 'Friendly',
  needs_space: 'Needs space',
  in_training: 'In training',
}

export const dogInput = z.object({
  name: requiredText(40, "Enter your dog's name"),
  breed: requiredText(60, 'Enter a breed, or "Mixed"'),
  birthDate: z.iso.date('Enter a date as YYYY-MM-DD').nullish(),
  photoUrl: uploadUrl.nullish(),
  notes: text(1000).optional(),
  size: dogSize.nullish(),
  temperament: temperament.nullish(),
})

/** A dog as anyone sees it. */
export const dog = z.object({
  id,
  ownerId: id,
  name: z.string(),
  breed: z.string(),
  birthDate: z.string().nullable(),
  photoUrl: z.string().nullable(),
  size: dogSize.nullable(),
  temperament: temperament.nullable(),
})

/** Notes often hold health details, so only the owner gets them. */
export const ownDog = dog.extend({ notes: z.string() })

export type Dog = z.output<typeof dog>
export type OwnDog = z.output<typeof ownDog>

export const dogRoutes = {
  listMyDogs: {
    method: 'GET',
    path: '/dogs',
    summary: 'Your dogs.',
    access: 'user',
    answer: listOf(ownDog),
  },
  addDog: {
    method: 'POST',
    path: '/dogs',
    summary: 'Adds a dog.',
    access: 'user',
    body: dogInput.extend({ clientId: clientId.optional() }),
    answer: ownDog,
  },
  updateDog: {
    method: 'PATCH',
    path: '/dogs/:id',
    summary: 'Changes one of your dogs.',
    access: 'user',
    params: byId,
    body: dogInput.partial(),
    answer: ownDog,
  },
  deleteDog: {
    method: 'DELETE',
    path: '/dogs/:id',
    summary: 'Deletes one of your dogs, and ends its check-in.',
    access: 'user',
    params: byId,
  },
} as const satisfies RouteTable
