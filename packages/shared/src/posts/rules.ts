import { HOUR, SECOND } from '../time'

export const MAX_POST_MEDIA = 10
export const MAX_CAPTION_LENGTH = 2000
export const MAX_COMMENT_LENGTH = 1000

export const STORY_LIFE_MS = 24 * HOUR
export const STORY_PHOTO_MS = 5 * SECOND
export const MAX_STORIES_PER_DOG = 30

/** How long a "Planning" post stands on its park's page. */
export const PLAN_LIFE_MS = 24 * HOUR

export const POSTS_BETWEEN_ADS = 8

export type FeedEntry<Post> = { kind: 'post'; post: Post } | { kind: 'ad'; adNo: number }

/** Puts an ad after every eighth post. Pass all the pages together, so that the count carries on. */
export function withAds<Post>(posts: readonly Post[], isPremium: boolean): FeedEntry<Post>[] {
  return posts.flatMap((post, index): FeedEntry<Post>[] => {
    const adsDue = (index + 1) / POSTS_BETWEEN_ADS
    const entry = { kind: 'post', post } as const
    return !isPremium && Number.isInteger(adsDue)
      ? [entry, { kind: 'ad', adNo: adsDue - 1 }]
      : [entry]
  })
}
