import { randomUUID } from 'node:crypto'
import { signUpClient, signUpProvider, TRAINER_OFFER } from '../support/bookings'
import { greet, say } from '../support/chat'
import { uploadPhoto } from '../support/media'
import { addComment, addPost, addStory } from '../support/posts'
import { reportDog } from '../support/rescue'
import type { TestServer } from '../support/server'

/** In everything that the owner keeps from outsiders. */
export const SECRET = 'Quillfeather'

export const once = () => ({ clientId: randomUUID() })

export type World = Awaited<ReturnType<typeof buildWorld>>

/** An owner with one of every record, and the trainer whom they booked and wrote to. */
export async function buildWorld(server: TestServer) {
  const provider = await signUpProvider(server, TRAINER_OFFER)
  const owner = await signUpClient(server, provider.id)
  const { call, dog } = owner
  const park = await server.addPlace()
  const visit = { placeId: park.id, dogIds: [dog.id] }
  const checkIns = await call('checkIn', { body: { ...once(), ...visit, audience: 'anonymous' } })
  const post = await addPost(owner, { dogId: dog.id })
  const threadId = await greet(owner, provider)
  const booking = await provider.call('acceptBooking', {
    params: await owner.request({ service: 'package', sessions: 3, notes: SECRET }),
  })
  await call('subscribe')
  await call('updateMe', { body: { homeName: SECRET } })
  await call('askAssistant', { body: { dogId: dog.id, text: `How do I brush ${SECRET}?` } })
  await call('addTicket', { body: { ...once(), subject: SECRET, message: SECRET } })
  const notifications = await call('listNotifications')

  return {
    owner,
    provider,
    ids: {
      owner: owner.id,
      provider: provider.id,
      dog: dog.id,
      park: park.id,
      checkIn: checkIns.items[0]?.id,
      upload: await uploadPhoto(server, owner),
      post: post.id,
      comment: (await addComment(owner, post)).id,
      story: (await addStory(owner, dog.id, await uploadPhoto(server, owner))).id,
      thread: threadId,
      message: (await say(owner, threadId, SECRET)).id,
      booking: booking.id,
      slot: booking.slots[0]?.id,
      lostReport: (await reportDog(server, owner)).id,
      notification: notifications.items[0]?.id,
    },
  }
}
