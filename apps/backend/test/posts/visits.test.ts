import { describe, expect, it } from 'vitest'
import { CHECK_IN_MS, LATE_CHECK_IN_MS, MINUTE, PLAN_LIFE_MS } from '@romp/shared'
import { uploadPhoto } from '../support/media'
import { befriend, followUser, walker } from '../support/parks'
import { addPost } from '../support/posts'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const [ada, friend, stranger] = [
  await walker(server, 'Ada'),
  await walker(server),
  await walker(server),
]
await befriend(ada, friend)
await followUser(stranger, ada)

const NO_VISIT = { place: null, placeId: null, visitStatus: null, audience: null }

async function visit(more: Parameters<typeof addPost>[1] = {}) {
  const park = await server.addPlace()
  const media = [await uploadPhoto(server, ada)]
  const body = { placeId: park.id, dogId: ada.dog.id, media }
  const post = await addPost(ada, {
    ...body,
    visitStatus: 'here_now',
    audience: 'everyone',
    ...more,
  })
  return { park, post }
}

describe('"Here now"', () => {
  it('checks the dog in, and reads "Was here" at 90 minutes, with only the day for strangers', async () => {
    const { park, post } = await visit()
    server.clock.advance(CHECK_IN_MS - 1)
    expect((await stranger.roster(park.id)).items).toMatchObject([{ dog: { id: ada.dog.id } }])
    expect(await stranger.call('getPost', { params: post })).toMatchObject({
      visitStatus: 'here_now',
    })

    server.clock.advance(1)
    expect((await stranger.roster(park.id)).count).toBe(0)
    const { createdAt } = post
    expect(await friend.call('getPost', { params: post })).toMatchObject({
      visitStatus: 'was_here',
      createdAt,
      day: null,
    })
    const cut = {
      visitStatus: 'was_here',
      day: '2027-03-01',
      createdAt: '2027-03-01T05:00:00.000Z',
    }
    expect((await stranger.call('getFeed', { query: {} })).items).toMatchObject([cut])
    expect((await stranger.call('getParkPosts', { params: park })).visits).toMatchObject([cut])
  })

  it('ends when its post is deleted, even after "Still here"', async () => {
    const { park, post } = await visit()
    await ada.checkIn(park.id)
    expect((await ada.call('getPost', { params: post })).visitStatus).toBe('here_now')
    await ada.call('deletePost', { params: post })
    expect((await ada.roster(park.id)).count).toBe(0)
  })

  it('goes up as "Was here" after waiting over 10 minutes', async () => {
    const madeAt = new Date(server.clock.now().getTime() - LATE_CHECK_IN_MS - 1).toISOString()
    const { park, post } = await visit({ madeAt })
    expect(post.visitStatus).toBe('was_here')
    expect((await ada.roster(park.id)).count).toBe(0)
  })

  it('needs a dog, a park and an audience, and a refusal leaves its upload usable', async () => {
    const novice = await walker(server)
    const media = [await uploadPhoto(server, novice)]
    const body = {
      media,
      visitStatus: 'here_now',
      dogId: novice.dog.id,
      placeId: (await server.addPlace()).id,
    } as const
    await expect(addPost(novice, { ...body, dogId: null })).rejects.toThrow('Choose a dog')
    await expect(addPost(novice, { ...body, placeId: null })).rejects.toThrow('Choose a park')
    await expect(addPost(novice, body)).rejects.toThrow('Choose who may see')
    expect((await addPost(novice, { ...body, audience: 'friends' })).media).toHaveLength(1)
  })
})

describe('outside its audience', () => {
  it.each(['here_now', 'was_here', 'planning'] as const)(
    'a %s post has no park on any route',
    async (visitStatus) => {
      const { park, post } = await visit({ visitStatus, audience: 'friends' })
      const seen = [
        await stranger.call('getPost', { params: post }),
        await stranger.call('likePost', { params: post }),
        ...(await stranger.call('getFeed', { query: { limit: 1 } })).items,
        ...(await stranger.call('listDogPosts', { params: ada.dog, query: { limit: 1 } })).items,
      ]
      expect(seen).toMatchObject(Array(4).fill({ id: post.id, ...NO_VISIT }))
      expect(await stranger.call('getParkPosts', { params: park })).toEqual({
        visits: [],
        plans: [],
      })
      const { visits, plans } = await friend.call('getParkPosts', { params: park })
      expect([...visits, ...plans]).toMatchObject([{ id: post.id, placeId: park.id, visitStatus }])
    },
  )

  it('stays hidden after a change of audience mid-visit, and after the dog is deleted', async () => {
    const dog = await ada.addDog('Brief')
    const { post } = await visit({ dogId: dog.id })
    const id =
      (await ada.call('listMyCheckIns')).items.find(({ dogId }) => dogId === dog.id)?.id ?? ''
    await ada.call('changeAudience', { params: { id }, body: { audience: 'anonymous' } })
    expect(await friend.call('getPost', { params: post })).toMatchObject(NO_VISIT)
    await ada.call('deleteDog', { params: dog })
    expect(await friend.call('getPost', { params: post })).toMatchObject({ ...NO_VISIT, dog: null })
  })
})

describe('a plan', () => {
  const plansAt = async (params: { id: string }) =>
    (await stranger.call('getParkPosts', { params })).plans

  it('stands for a day', async () => {
    const { park } = await visit({ visitStatus: 'planning' })
    expect((await ada.roster(park.id)).count).toBe(0)
    server.clock.advance(PLAN_LIFE_MS - 1)
    expect(await plansAt(park)).toHaveLength(1)
    server.clock.advance(1)
    expect(await plansAt(park)).toHaveLength(0)
  })

  it('ends on an arrival that the viewer may see, and on no other', async () => {
    const { park } = await visit({ visitStatus: 'planning' })
    server.clock.advance(MINUTE)
    await ada.checkIn(park.id, 'friends')
    expect(await plansAt(park)).toHaveLength(1)
    expect((await friend.call('getParkPosts', { params: park })).plans).toHaveLength(0)
  })
})
