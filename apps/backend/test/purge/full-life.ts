import { randomUUID } from 'node:crypto'
import { HOUR } from '@romp/shared'
import {
  byId,
  signUpAdmin,
  signUpClient,
  signUpProvider,
  SITTER_OFFER,
  slotIn,
} from '../support/bookings'
import { uploadPhoto } from '../support/media'
import { befriend } from '../support/parks'
import { reportDog } from '../support/rescue'
import { HOME, type TestServer } from '../support/server'

/** In everything that the person writes, and that others write about them. */
export const MARK = 'Zebulon'

/** Someone who has used every feature, from both sides. Nobody else uploads a file. */
export async function liveFullLife(server: TestServer) {
  const [admin, sitter] = [await signUpAdmin(server), await signUpProvider(server)]
  const person = await signUpClient(server, sitter.id, MARK)
  const friend = await signUpClient(server, person.id, 'Kim')
  const { call, dog } = person
  const photo = () => uploadPhoto(server, person)
  const once = () => ({ clientId: randomUUID() })

  await call('updateMe', { body: { avatarUrl: await photo(), homeName: MARK } })
  await call('updateDog', {
    ...byId(dog),
    body: { name: MARK, notes: MARK, photoUrl: await photo() },
  })
  await photo()
  await befriend(person, friend)
  await friend.call('follow', { params: { targetType: 'dog', targetId: dog.id } })
  await call('block', { params: { userId: (await server.signUp()).id } })

  const park = await call('addPark', { body: { ...once(), name: 'Elm Green', ...HOME } })
  for (const each of [person, friend])
    await each.call('savePark', { ...byId(park), body: { favourite: true, alertOnFriend: true } })
  await call('checkIn', {
    body: { ...once(), placeId: park.id, dogIds: [dog.id], audience: 'everyone' },
  })

  const visit = { dogId: dog.id, placeId: park.id, visitStatus: 'here_now' } as const
  const own = await call('addPost', {
    body: { ...once(), ...visit, caption: MARK, media: [{ url: await photo() }] },
  })
  const theirs = await friend.call('addPost', { body: { ...once(), caption: 'Sunny' } })
  for (const post of [own, theirs]) {
    for (const each of [person, friend]) await each.call('likePost', byId(post))
    await call('addComment', { ...byId(post), body: { ...once(), body: MARK } })
    await friend.call('addComment', { ...byId(post), body: { ...once(), body: 'Nice' } })
  }
  const story = await call('addStory', {
    body: { ...once(), dogId: dog.id, media: { url: await photo() } },
  })
  for (const each of [person, friend]) await each.call('seeStory', byId(story))

  const thread = await call('openThread', { body: { userId: friend.id } })
  await call('sendMessage', { ...byId(thread), body: { ...once(), body: MARK } })
  await call('sendMessage', { ...byId(thread), body: { ...once(), photoUrl: await photo() } })
  await friend.call('sendMessage', { ...byId(thread), body: { ...once(), body: `Hello ${MARK}` } })

  await reportDog(server, person, HOME, { dogName: MARK, description: MARK })
  await call('askAssistant', { body: { dogId: dog.id, text: `How do I brush ${MARK}?` } })
  await call('subscribe')
  const ticket = await call('addTicket', { body: { ...once(), subject: MARK, message: MARK } })
  await admin.call('answerTicket', { ...byId(ticket), body: { reply: `Hello ${MARK}` } })
  await call('addReport', { body: { targetType: 'user', targetId: sitter.id, reason: MARK } })
  await friend.call('addReport', { body: { targetType: 'dog', targetId: dog.id, reason: MARK } })

  await call('saveMyProvider', {
    body: { ...SITTER_OFFER, about: MARK, documents: [await photo()] },
  })
  await admin.call('rejectProvider', { params: { userId: person.id }, body: { reason: MARK } })
  await admin.call('verifyProvider', { params: { userId: person.id } })
  await admin.call('makeResetLink', byId(person))
  const bought = await sitter.call(
    'acceptBooking',
    byId(await person.request({ inHours: 1, notes: MARK })),
  )
  const sold = await call(
    'acceptBooking',
    byId(await friend.request({ inHours: 1, notes: `Thanks ${MARK}` })),
  )
  await person.request({ ...slotIn(server, 200), notes: MARK })
  await server.pass(3 * HOUR)
  await call('reviewBooking', { ...byId(bought), body: { stars: 5, text: MARK } })
  await friend.call('reviewBooking', { ...byId(sold), body: { stars: 5, text: MARK } })
  await call('disputeBooking', { ...byId(bought), body: { reason: MARK } })
  await admin.call('resolveDispute', { ...byId(bought), body: { outcome: 'none', note: MARK } })

  return { person, friend, sitter, bought, sold, theirs }
}
