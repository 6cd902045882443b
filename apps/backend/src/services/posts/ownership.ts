import { Refusal } from '../../errors'

export function requireAuthor(userId: string, { authorId }: { authorId: string }): void {
  if (authorId !== userId) throw new Refusal('forbidden', 'Only its author can change this')
}
