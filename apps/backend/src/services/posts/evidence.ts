import type { Context } from '../../context'
import { getComment } from './comments'
import { getPost } from './reading'
import { getStory } from './stories'

/** What a report keeps of a post, a comment or a story, as its reporter sees it. */
export const postEvidence = {
  async post(ctx: Context, viewerId: string, id: string) {
    const { authorId, caption, media } = await getPost(ctx, viewerId, id)
    return { authorId, excerpt: caption, photoUrl: media[0]?.thumbUrl ?? null }
  },
  async comment(ctx: Context, viewerId: string, id: string) {
    const { authorId, body } = await getComment(ctx, viewerId, id)
    return { authorId, excerpt: body, photoUrl: null }
  },
  async story(ctx: Context, viewerId: string, id: string) {
    const { authorId, dog, media } = await getStory(ctx, viewerId, id)
    return { authorId, excerpt: `${dog.name}’s story`, photoUrl: media.thumbUrl }
  },
}
