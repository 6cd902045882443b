import { randomUUID } from 'node:crypto'
import { byId, signUpProvider, slotIn } from '@romp/backend/test/support/bookings'
import { greet, say } from '@romp/backend/test/support/chat'
import { uploadPhoto } from '@romp/backend/test/support/media'
import { befriend } from '@romp/backend/test/support/parks'
import { addComment, addPost, addStory } from '@romp/backend/test/support/posts'
import { reportDog } from '@romp/backend/test/support/rescue'
import { HOME, type TestServer } from '@romp/backend/test/support/server'

/** A name of the greatest length allowed, with nowhere to break it. */
const unbroken = (word: string, length: number) => word.repeat(length).slice(0, length)

const TEXT = `A long day at the park, and then ${unbroken('zoomies', 90)}`
const DOG = { breed: unbroken('Bergamasco', 60), temperament: 'needs_space' } as const

/** An owner and a sitter who have one of everything, all named as awkwardly as can be. */
export async function seedLongNames(server: TestServer) {
  const address = unbroken('Esplanade', 80)
  const park = await server.addPlace({ name: unbroken('Commons', 80), address })
  const vet = await server.addPlace({ kind: 'vet', name: unbroken('Veterinary', 80), address })
  const owner = await server.signUp(unbroken('Wilhelmina', 50))
  const sitter = await signUpProvider(server)
  await sitter.call('updateMe', { body: { displayName: unbroken('Maximiliano', 50) } })
  const blocked = await server.signUp(unbroken('Bartholomew', 50))
  await owner.call('block', { params: { userId: blocked.id } })
  await owner.call('subscribe')
  await befriend(owner, sitter)

  const dog = await owner.addDog(unbroken('Marmaduke', 40), DOG)
  const theirDog = await sitter.addDog(unbroken('Wolfgang', 40), DOG)
  const visit = { placeId: park.id, audience: 'everyone' } as const
  await owner.call('checkIn', { body: { ...visit, clientId: randomUUID(), dogIds: [dog.id] } })
  const post = await addPost(sitter, {
    ...visit,
    dogId: theirDog.id,
    visitStatus: 'here_now',
    caption: TEXT,
    media: [await uploadPhoto(server, sitter)],
  })
  await addComment(owner, post, TEXT)
  await addStory(sitter, theirDog.id, await uploadPhoto(server, sitter))
  const threadId = await greet(owner, sitter, TEXT)
  await say(sitter, threadId, 'Call me on 555 010 0199')

  const request = (inHours: number) =>
    owner.call('requestBooking', {
      body: {
        clientId: randomUUID(),
        providerId: sitter.id,
        dogId: dog.id,
        service: 'walk',
        notes: TEXT,
        ...slotIn(server, inHours),
      },
    })
  const booking = await sitter.call('acceptBooking', byId(await request(72)))
  await request(96)
  const report = await reportDog(server, sitter, HOME, {
    dogName: theirDog.name,
    breed: DOG.breed,
    description: TEXT,
  })
  return { owner, sitter, dog, theirDog, park, vet, post, threadId, booking, report }
}
