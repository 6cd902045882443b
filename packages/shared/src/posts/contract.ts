import { z } from 'zod'
import { byId, clientId, id, listOf, pageQuery, sentTime } from '../contract/fields'
import type { RouteTable } from '../contract/route'
import { uploadUrl } from '../media'
import { ROSTER_READ_LIMIT } from '../parks'
import { byPlaceId } from '../places'
import { HOUR } from '../time'
import {
  captionInput,
  comment,
  commentInput,
  dogStories,
  post,
  postInputOf,
  story,
} from './schemas'

/** What `POST /media` answered with, or only its `url`. */
const upload = z.union([uploadUrl, z.object({ url: uploadUrl }).transform(({ url }) => url)])

export const postInput = postInputOf(upload).safeExtend({
  clientId,
  /** For a write that waited offline: when it was made, on the server's clock. */
  madeAt: sentTime.optional(),
})

export const storyInput = z.object({ clientId, dogId: id, media: upload })

const perHour = (count: number) => ({ count, windowMs: HOUR })

export const postRoutes = {
  getFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Your posts and those of the people and dogs that you follow, newest first.',
    access: 'user',
    query: z.object(pageQuery(20)),
    answer: listOf(post),
  },
  addPost: {
    method: 'POST',
    path: '/posts',
    summary:
      'Posts. "Here now" also checks the dog in, or becomes "Was here" if it waited too long.',
    access: 'user',
    limit: perHour(200),
    body: postInput,
    answer: post,
  },
  getPost: {
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post.',
    access: 'user',
    params: byId,
    answer: post,
  },
  updatePost: {
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Changes your post's caption.",
    access: 'user',
    params: byId,
    body: captionInput,
    answer: post,
  },
  deletePost: {
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Deletes your post and its files, and ends its check-in.',
    access: 'user',
    params: byId,
  },
  listDogPosts: {
    method: 'GET',
    path: '/dogs/:id/posts',
    summary: "A dog's posts, newest first.",
    access: 'user',
    params: byId,
    query: z.object(pageQuery(18)),
    answer: listOf(post),
  },
  getParkPosts: {
    method: 'GET',
    path: '/places/:id/posts',
    summary: "A park's latest visits that have a photo or video, and who is planning to come.",
    access: 'user',
    limit: ROSTER_READ_LIMIT,
    params: byPlaceId,
    answer: z.object({ visits: z.array(post), plans: z.array(post) }),
  },
  likePost: {
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Likes a post.',
    access: 'user',
    limit: perHour(1000),
    params: byId,
    answer: post,
  },
  unlikePost: {
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Takes a like back.',
    access: 'user',
    params: byId,
    answer: post,
  },
  listComments: {
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, newest first.",
    access: 'user',
    params: byId,
    query: z.object(pageQuery(30)),
    answer: listOf(comment),
  },
  addComment: {
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comments on a post.',
    access: 'user',
    limit: perHour(300),
    params: byId,
    body: commentInput.extend({ clientId }),
    answer: comment,
  },
  updateComment: {
    method: 'PATCH',
    path: '/comments/:id',
    summary: 'Changes your comment.',
    access: 'user',
    params: byId,
    body: commentInput,
    answer: comment,
  },
  deleteComment: {
    method: 'DELETE',
    path: '/comments/:id',
    summary: 'Deletes your comment.',
    access: 'user',
    params: byId,
  },
  listStories: {
    method: 'GET',
    path: '/stories',
    summary: 'The stories of your dogs and those that you follow, latest dog first.',
    access: 'user',
    answer: listOf(dogStories),
  },
  getDogStories: {
    method: 'GET',
    path: '/dogs/:id/stories',
    summary: "A dog's stories from the last 24 hours.",
    access: 'user',
    params: byId,
    answer: dogStories,
  },
  addStory: {
    method: 'POST',
    path: '/stories',
    summary: 'Adds a story to one of your dogs for 24 hours.',
    access: 'user',
    limit: perHour(100),
    body: storyInput,
    answer: story,
  },
  seeStory: {
    method: 'PUT',
    path: '/stories/:id/seen',
    summary: 'Marks a story as seen by you. Its owner is not told.',
    access: 'user',
    params: byId,
  },
  deleteStory: {
    method: 'DELETE',
    path: '/stories/:id',
    summary: 'Deletes your story and its file.',
    access: 'user',
    params: byId,
  },
} as const satisfies RouteTable
