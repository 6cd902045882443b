import { postInputOf, type Answer, type Post } from '@romp/shared'
import type { InfiniteData } from '@tanstack/react-query'
import { z } from 'zod'
import { toast, toastError } from '@/components/ui/overlays'
import { request } from '@/services/http'
import { outgoingFile, sendWithFiles } from '@/services/media'
import { queryClient } from '@/services/query-client'
import { defineWrite } from '@/store/outbox'
import { invalidate, keyOf, updateAnswers } from './keys'
import { usePages, useRoute, useWrite } from './route'

export const useFeed = () => usePages('getFeed', {}, { persist: true })

export const useDogPosts = (id: string) => usePages('listDogPosts', { params: { id } })

/** Not saved on the device, like the roster beside it. */
export const useParkPosts = (id: string) => useRoute('getParkPosts', { params: { id } })

const postInFeed = (id: string) =>
  queryClient
    .getQueriesData<InfiniteData<Answer<'getFeed'>>>({ queryKey: keyOf('getFeed') })
    .flatMap(([, feed]) => feed?.pages.flatMap(({ items }) => items) ?? [])
    .find((post) => post.id === id)

/** The feed's copy stands in until the post has loaded, and offline. */
export function usePost(id: string) {
  const query = useRoute('getPost', { params: { id } })
  return { ...query, data: query.data ?? postInFeed(id) }
}

/** Rewrites a post wherever it is cached. */
export function changePost(id: string, change: (post: Post) => Post) {
  const inPage = <Page extends { items: Post[] }>(page: Page) => ({
    ...page,
    items: page.items.map((post) => (post.id === id ? change(post) : post)),
  })
  updateAnswers('getPost', { params: { id } }, change)
  updateAnswers('getFeed', {}, inPage)
  updateAnswers('listDogPosts', {}, inPage)
}

function removeFromFeed(id: string) {
  updateAnswers('getFeed', {}, (page) => ({
    ...page,
    items: page.items.filter((post) => post.id !== id),
  }))
}

const AFTER_POSTING = ['getFeed', 'listDogPosts', 'getParkPosts', 'listMyCheckIns'] as const

export const postDraft = postInputOf(outgoingFile).safeExtend({
  /** The chosen park, to show while the post waits. */
  park: z.object({ id: z.string(), name: z.string(), lat: z.number(), lng: z.number() }).nullable(),
})

export type PostDraft = z.output<typeof postDraft>

export const postWrites = defineWrite({
  kind: 'post',
  payload: postDraft,
  lane: () => 'posts',
  async send(draft, attempt) {
    const { clientId, signal } = attempt
    const { caption, dogId, placeId, visitStatus, audience } = draft
    const madeAt = new Date(attempt.createdAt).toISOString()
    const body = { clientId, madeAt, caption, dogId, placeId, visitStatus, audience }
    const post = await sendWithFiles(draft, attempt, (media) =>
      request('addPost', { body: { ...body, media } }, { signal }),
    )
    if (visitStatus === 'here_now' && post.visitStatus === 'was_here') {
      toast('Your post waited over 10 minutes, so it went up as “Was here”.')
    }
    removeFromFeed(post.id)
    updateAnswers('getFeed', {}, (page, index) =>
      index === 0 ? { ...page, items: [post, ...page.items] } : page,
    )
    void invalidate(...AFTER_POSTING, 'getMe')
  },
})

export const useUpdatePost = () =>
  useWrite('updatePost', { quiet: true, onSuccess: (post) => changePost(post.id, () => post) })

export async function deletePost(id: string) {
  await request('deletePost', { params: { id } })
  removeFromFeed(id)
  void invalidate(...AFTER_POSTING)
}

/** A post's likes and comments go in the order in which they were made. */
export const laneOfPost = ({ postId }: { postId: string }) => `post:${postId}`

const likeWrites = defineWrite({
  kind: 'like',
  payload: z.object({ postId: z.string(), liked: z.boolean() }),
  lane: laneOfPost,
  subject: ({ postId }) => postId,
  onRefused: toastError,
  async send({ postId: id, liked }, { signal }) {
    const post = await request(liked ? 'likePost' : 'unlikePost', { params: { id } }, { signal })
    changePost(id, () => post)
  },
})

/** The like as it will be once the queue is empty. */
export function useLike(post: Post) {
  const unsent = likeWrites.useUnsent(({ postId }) => postId === post.id).at(-1)
  const liked = unsent?.payload.liked ?? post.liked
  return {
    liked,
    count: post.likeCount + Number(liked) - Number(post.liked),
    toggle: () => likeWrites.add({ postId: post.id, liked: !liked }),
  }
}
