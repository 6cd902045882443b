import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { STORY_LIFE_MS, thumbUrlOf } from '@romp/shared'
import { fileStatus, uploadPhoto } from '../support/media'
import { followUser, walker, type Walker } from '../support/parks'
import { addComment, addPost, addStory } from '../support/posts'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const [ada, ben, cy] = [
  await walker(server, 'Ada'),
  await walker(server, 'Ben'),
  await walker(server, 'Cy'),
]

const refused = (call: Promise<unknown>, status: number) =>
  expect(call).rejects.toMatchObject({ status })
const followDog = (user: Walker, targetId: string) =>
  user.call('follow', { params: { targetType: 'dog', targetId } })

async function wholeFeed(user: Walker, limit: number, between?: () => Promise<unknown>) {
  const ids: string[] = []
  let cursor: string | undefined
  do {
    const page = await user.call('getFeed', { query: { limit, cursor } })
    ids.push(...page.items.map(({ id }) => id))
    cursor = page.nextCursor ?? undefined
    await between?.()
  } while (cursor)
  return ids
}

describe('the feed', () => {
  it('holds your posts and those of followed people and dogs, once each, at any page size', async () => {
    const reader = await walker(server)
    const [whole, partly, unfollowed] = [
      await walker(server),
      await walker(server),
      await walker(server),
    ]
    const otherDog = await partly.addDog('Other')
    await followUser(reader, whole)
    await followDog(reader, whole.dog.id)
    await followDog(reader, partly.dog.id)
    const kinds = [
      { author: reader, dogId: reader.dog.id, shown: true },
      { author: whole, dogId: whole.dog.id, shown: true },
      { author: whole, dogId: null, shown: true },
      { author: partly, dogId: partly.dog.id, shown: true },
      { author: partly, dogId: otherDog.id, shown: false },
      { author: partly, dogId: null, shown: false },
      { author: unfollowed, dogId: unfollowed.dog.id, shown: false },
    ]
    const expected: string[] = []
    for (const index of fc.sample(fc.nat(kinds.length - 1), {
      seed: 6,
      numRuns: 30,
      unbiased: true,
    })) {
      const { author = reader, dogId, shown } = kinds[index] ?? {}
      const { id } = await addPost(author, { dogId })
      if (shown) expected.unshift(id)
    }
    for (const limit of [1, 2, 5, 50]) expect(await wholeFeed(reader, limit)).toEqual(expected)
  })

  it('neither skips nor repeats a post when others arrive between pages', async () => {
    const author = await walker(server)
    const before: string[] = []
    for (let count = 0; count < 5; count++) before.unshift((await addPost(author)).id)
    expect(await wholeFeed(author, 2, () => addPost(author))).toEqual(before)
    await refused(author.call('getFeed', { query: { cursor: 'nonsense' } }), 400)
  })
})

describe('a post', () => {
  it('is made once however often it is sent, and loses its files when deleted', async () => {
    const body = { clientId: randomUUID(), media: [{ url: await uploadPhoto(server, ada) }] }
    const [post, again] = await Promise.all([addPost(ada, body), addPost(ada, body)])
    expect(again).toEqual(post)
    const url = post.media[0]?.url ?? ''
    expect(await fileStatus(server, url)).toBe(200)
    await ada.call('deletePost', { params: post })
    expect([await fileStatus(server, url), await fileStatus(server, thumbUrlOf(url))]).toEqual([
      404, 404,
    ])
  })

  it('keeps to its limits', async () => {
    const post = await addPost(ada, { caption: 'a'.repeat(2000) })
    await addComment(ben, post, 'a'.repeat(1000))
    await refused(addPost(ada, { caption: 'a'.repeat(2001) }), 400)
    await refused(addPost(ada, { caption: ' ' }), 400)
    await refused(addPost(ada, { media: Array<string>(11).fill('/media/x') }), 400)
    await refused(addComment(ben, post, 'a'.repeat(1001)), 400)
    await refused(ada.call('updatePost', { params: post, body: { caption: '' } }), 400)
  })

  it('has right counts after simultaneous and repeated likes and comments', async () => {
    const params = await addPost(ada)
    const fans = [ada, ben, cy]
    await Promise.all(
      fans.flatMap((fan) => {
        const body = { clientId: randomUUID(), body: 'Sent twice' }
        return [0, 1].flatMap(() => [
          fan.call('likePost', { params }),
          fan.call('addComment', { params, body }),
          addComment(fan, params),
        ])
      }),
    )
    expect(await ben.call('getPost', { params })).toMatchObject({
      likeCount: 3,
      commentCount: 9,
      liked: true,
    })
    await Promise.all([ben.call('unlikePost', { params }), ben.call('unlikePost', { params })])
    expect(await ben.call('getPost', { params })).toMatchObject({ likeCount: 2, liked: false })
  })
})

describe('other people', () => {
  it('cannot change your content, or use your dog or upload', async () => {
    const post = await addPost(ada)
    const comment = await addComment(ada, post)
    const story = await addStory(ada, ada.dog.id, await uploadPhoto(server, ada))
    const upload = await uploadPhoto(server, ada)
    await refused(ben.call('updatePost', { params: post, body: { caption: 'Mine' } }), 403)
    await refused(ben.call('deletePost', { params: post }), 403)
    await refused(ben.call('updateComment', { params: comment, body: { body: 'Mine' } }), 403)
    await refused(ben.call('deleteComment', { params: comment }), 403)
    await refused(ben.call('deleteStory', { params: story }), 403)
    await refused(addPost(ben, { media: [upload] }), 404)
    await refused(addPost(ben, { dogId: ada.dog.id }), 404)
    await refused(addStory(ben, ben.dog.id, upload), 404)
    await refused(addStory(ben, ada.dog.id, await uploadPhoto(server, ben)), 404)

    await ada.call('updatePost', { params: post, body: { caption: 'Better' } })
    await ada.call('updateComment', { params: comment, body: { body: 'Better too' } })
    expect(await ben.call('getPost', { params: post })).toMatchObject({
      caption: 'Better',
      edited: true,
    })
    expect((await ben.call('listComments', { params: post, query: {} })).items).toMatchObject([
      { body: 'Better too', edited: true },
    ])
  })

  it.each(['blocks', 'is blocked', 'closes'])('see nothing of an author who %s', async (what) => {
    const [author, viewer] = [await walker(server), await walker(server)]
    await followUser(viewer, author)
    const post = await addPost(author, { dogId: author.dog.id })
    const story = await addStory(author, author.dog.id, await uploadPhoto(server, author))
    const elsewhere = await addPost(cy)
    await addComment(author, elsewhere)
    if (what === 'blocks') await author.call('block', { params: { userId: viewer.id } })
    else if (what === 'is blocked') await viewer.call('block', { params: { userId: author.id } })
    else await author.call('deleteMe')

    expect(await wholeFeed(viewer, 5)).toEqual([])
    expect((await viewer.call('listStories')).items).toEqual([])
    expect((await viewer.call('listComments', { params: elsewhere, query: {} })).items).toEqual([])
    expect((await viewer.call('getPost', { params: elsewhere })).commentCount).toBe(0)
    await refused(viewer.call('getPost', { params: post }), 404)
    await refused(viewer.call('likePost', { params: post }), 404)
    await refused(addComment(viewer, post), 404)
    await refused(viewer.call('listComments', { params: post, query: {} }), 404)
    await refused(viewer.call('listDogPosts', { params: author.dog, query: {} }), 404)
    await refused(viewer.call('getDogStories', { params: author.dog }), 404)
    await refused(viewer.call('seeStory', { params: story }), 404)
  })
})

describe('a story', () => {
  it('reaches followers, is marked seen for each alone, and goes at 24 hours with its file', async () => {
    const [author, fan] = [await walker(server), await walker(server)]
    await followDog(fan, author.dog.id)
    const story = await addStory(author, author.dog.id, await uploadPhoto(server, author))
    await addStory(
      author,
      (await author.addDog('Unfollowed')).id,
      await uploadPhoto(server, author),
    )
    await fan.call('seeStory', { params: story })
    await server.pass(STORY_LIFE_MS - 1)
    expect((await fan.call('listStories')).items).toMatchObject([
      { stories: [{ id: story.id, seen: true }] },
    ])
    expect((await cy.call('getDogStories', { params: author.dog })).stories).toMatchObject([
      { seen: false },
    ])

    server.clock.advance(1)
    expect((await fan.call('listStories')).items).toEqual([])
    await server.sweep()
    expect(await fileStatus(server, story.media.url)).toBe(404)
  })

  it('goes with its dog', async () => {
    const dog = await ada.addDog('Brief')
    const story = await addStory(ada, dog.id, await uploadPhoto(server, ada))
    await ada.call('deleteDog', { params: dog })
    expect(await fileStatus(server, story.media.url)).toBe(404)
  })
})
