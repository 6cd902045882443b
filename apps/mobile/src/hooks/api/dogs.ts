import type { Input, OwnDog } from '@romp/shared'
import { request } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { updateAnswers } from './keys'
import { useRoute } from './route'

export const useMyDogs = () => useRoute('listMyDogs', {}, { persist: true })

function changeMyDogs(change: (dogs: OwnDog[]) => OwnDog[]) {
  updateAnswers('listMyDogs', {}, (list) => ({ ...list, items: change(list.items) }))
  // A dog is named in posts, visits, bookings and profiles alike.
  void queryClient.invalidateQueries()
}

export async function saveDog(
  which: { id: string } | { clientId: string },
  values: Input<'addDog'>['body'],
) {
  const saved = await ('id' in which
    ? request('updateDog', { params: which, body: values })
    : request('addDog', { body: { ...values, ...which } }))
  changeMyDogs((dogs) =>
    dogs.some(({ id }) => id === saved.id)
      ? dogs.map((dog) => (dog.id === saved.id ? saved : dog))
      : [...dogs, saved],
  )
}

/** `leave` closes the dog's screens first, so that they do not ask for a dog that is gone. */
export async function deleteDog(id: string, leave: () => void) {
  await request('deleteDog', { params: { id } })
  leave()
  queryClient.removeQueries({ predicate: ({ queryHash }) => queryHash.includes(id) })
  changeMyDogs((dogs) => dogs.filter((dog) => dog.id !== id))
}
