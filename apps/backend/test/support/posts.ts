import { randomUUID } from 'node:crypto'
import type { Input } from '@romp/shared'
import type { TestUser } from './server'

type Author = Pick<TestUser, 'call'>

export const addPost = (author: Author, body: Partial<Input<'addPost'>['body']> = {}) =>
  author.call('addPost', { body: { clientId: randomUUID(), caption: 'A good walk', ...body } })

export const addComment = (author: Author, { id }: { id: string }, body = 'Good dog') =>
  author.call('addComment', { params: { id }, body: { clientId: randomUUID(), body } })

export const addStory = (author: Author, dogId: string, media: string) =>
  author.call('addStory', { body: { clientId: randomUUID(), dogId, media } })
