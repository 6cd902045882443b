import type { Comment, Post } from '@romp/shared'
import { z } from 'zod'
import { request } from '@/services/http'
import { defineWrite } from '@/store/outbox'
import { invalidate, updateAnswers } from './keys'
import { changePost, laneOfPost } from './posts'
import { usePages, useWrite } from './route'

export const useComments = (id: string) =>
  usePages('listComments', { params: { id } }, { persist: true })

function changeComments(id: string, change: (items: Comment[], pageIndex: number) => Comment[]) {
  updateAnswers('listComments', { params: { id } }, (page, index) => ({
    ...page,
    items: change(page.items, index),
  }))
}

/** The count moves at once, and the server's own follows. */
function recount(postId: string, by: number) {
  changePost(postId, (post) => ({ ...post, commentCount: post.commentCount + by }))
  void invalidate('getPost', 'listComments')
}

export const commentWrites = defineWrite({
  kind: 'comment',
  payload: z.object({ postId: z.string(), body: z.string() }),
  lane: laneOfPost,
  async send({ postId: id, body }, { clientId, signal }) {
    const made = await request(
      'addComment',
      { params: { id }, body: { clientId, body } },
      { signal },
    )
    changeComments(id, (items, pageIndex) => {
      const others = items.filter((comment) => comment.id !== made.id)
      return pageIndex === 0 ? [made, ...others] : others
    })
    recount(id, 1)
  },
})

export const useUnsentComments = (id: string) =>
  commentWrites.useUnsent(({ postId }) => postId === id)

export const useCommentCount = (post: Post) =>
  post.commentCount + useUnsentComments(post.id).filter(({ state }) => state !== 'failed').length

export const useUpdateComment = () =>
  useWrite('updateComment', {
    quiet: true,
    onSuccess: (saved) =>
      changeComments(saved.postId, (items) =>
        items.map((comment) => (comment.id === saved.id ? saved : comment)),
      ),
  })

export async function deleteComment({ id, postId }: Comment) {
  await request('deleteComment', { params: { id } })
  changeComments(postId, (items) => items.filter((comment) => comment.id !== id))
  recount(postId, -1)
}
