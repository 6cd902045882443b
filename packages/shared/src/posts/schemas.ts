import { z } from 'zod'
import { id, requiredText, text, time } from '../contract/fields'
import { dog } from '../dogs'
import { mediaItem } from '../media'
import { audience, person } from '../people'
import { placeId, placeSummary } from '../places'
import { MAX_CAPTION_LENGTH, MAX_COMMENT_LENGTH, MAX_POST_MEDIA } from './rules'

export const visitStatus = z.enum(['here_now', 'was_here', 'planning'])

export type VisitStatus = z.output<typeof visitStatus>

export const VISIT_LABEL: Record<VisitStatus, string> = {
  here_now: 'Here now',
  was_here: 'Was here',
  planning: 'Planning',
}

export const captionInput = z.object({ caption: text(MAX_CAPTION_LENGTH) })
export const commentInput = z.object({ body: requiredText(MAX_COMMENT_LENGTH, 'Write a comment') })

export const EMPTY_POST_MESSAGE = 'Add a photo, a caption or a park'

/** A post's fields and rules. In a request `file` is an upload, and in the form a picked file. */
export const postInputOf = <File extends z.ZodType>(file: File) =>
  z
    .object({
      caption: text(MAX_CAPTION_LENGTH).default(''),
      media: z
        .array(file)
        .max(MAX_POST_MEDIA, `A post holds at most ${MAX_POST_MEDIA} photos and videos`)
        .default([]),
      dogId: id.nullish(),
      placeId: placeId.nullish(),
      /** With a park and no status, the post is a "Was here". */
      visitStatus: visitStatus.nullish(),
      /** Who may see the park and status. Without one, the remembered audience is used. */
      audience: audience.nullish(),
    })
    .superRefine((post, faults) => {
      const fault = (field: string, message: string) =>
        faults.addIssue({ code: 'custom', path: [field], message })
      if (post.visitStatus && !post.placeId) fault('placeId', 'Choose a park')
      if (post.visitStatus === 'here_now' && !post.dogId) fault('dogId', 'Choose a dog to check in')
      if (!post.caption && post.media.length === 0 && !post.placeId && !post.visitStatus) {
        fault('caption', EMPTY_POST_MESSAGE)
      }
    })

const dogSummary = dog.pick({ id: true, name: true, photoUrl: true })

export const post = z.object({
  id,
  authorId: id,
  author: person,
  dogId: id.nullable(),
  dog: dogSummary.nullable(),
  /** These three are null outside the visit's audience. */
  placeId: placeId.nullable(),
  place: placeSummary.nullable(),
  visitStatus: visitStatus.nullable(),
  /** Null unless the post is yours. */
  audience: audience.nullable(),
  caption: z.string(),
  media: z.array(mediaItem),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  edited: z.boolean(),
  createdAt: time,
  /** The date at the park, when `createdAt` is cut to that day's start: see a park's past visits. */
  day: z.string().nullable(),
})

export const comment = z.object({
  id,
  postId: id,
  authorId: id,
  author: person,
  body: z.string(),
  edited: z.boolean(),
  createdAt: time,
})

export const story = z.object({
  id,
  dogId: id,
  media: mediaItem,
  seen: z.boolean(),
  createdAt: time,
  expiresAt: time,
})

/** One dog's stories, oldest first. */
export const dogStories = z.object({
  dog: dogSummary.extend({ ownerId: id }),
  stories: z.array(story),
})

export type Post = z.output<typeof post>
export type Comment = z.output<typeof comment>
export type Story = z.output<typeof story>
export type DogStories = z.output<typeof dogStories>
