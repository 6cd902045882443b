import { postRoutes } from '@romp/shared'
import { addComment, deleteComment, listComments, updateComment } from '../services/posts/comments'
import { getFeed, getParkPosts, listDogPosts } from '../services/posts/lists'
import { addPost, deletePost, setLiked, updatePost } from '../services/posts/posts'
import { getPost } from '../services/posts/reading'
import {
  addStory,
  deleteStory,
  getDogStories,
  listStories,
  seeStory,
} from '../services/posts/stories'
import { implement } from './endpoint'

export const postEndpoints = implement(postRoutes, {
  getFeed: (ctx, { user, query }) => getFeed(ctx, user.id, query),
  addPost: (ctx, { user, body }) => addPost(ctx, user.id, body),
  getPost: (ctx, { user, params }) => getPost(ctx, user.id, params.id),
  updatePost: (ctx, { user, params, body }) => updatePost(ctx, user.id, params.id, body.caption),
  deletePost: (ctx, { user, params }) => deletePost(ctx, user.id, params.id),
  listDogPosts: (ctx, { user, params, query }) => listDogPosts(ctx, user.id, params.id, query),
  getParkPosts: (ctx, { user, params }) => getParkPosts(ctx, user.id, params.id),
  likePost: (ctx, { user, params }) => setLiked(ctx, user.id, params.id, true),
  unlikePost: (ctx, { user, params }) => setLiked(ctx, user.id, params.id, false),
  listComments: (ctx, { user, params, query }) => listComments(ctx, user.id, params.id, query),
  addComment: (ctx, { user, params, body }) => addComment(ctx, user.id, params.id, body),
  updateComment: (ctx, { user, params, body }) => updateComment(ctx, user.id, params.id, body.body),
  deleteComment: (ctx, { user, params }) => deleteComment(ctx, user.id, params.id),
  listStories: (ctx, { user }) => listStories(ctx, user.id),
  getDogStories: (ctx, { user, params }) => getDogStories(ctx, user.id, params.id),
  addStory: (ctx, { user, body }) => addStory(ctx, user.id, body),
  seeStory: (ctx, { user, params }) => seeStory(ctx, user.id, params.id),
  deleteStory: (ctx, { user, params }) => deleteStory(ctx, user.id, params.id),
})
