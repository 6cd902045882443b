import { z } from 'zod'

/** Who may learn which dog is at a park. Every check-in counts toward heat, whatever this says. */
export const audience = z.enum(['everyone', 'friends', 'anonymous'])

export type Audience = z.output<typeof audience>

export const AUDIENCE_WORDS: Record<Audience, { label: string; help: string }> = {
  everyone: { label: 'Everyone', help: 'Anyone with an account sees you and your dog.' },
  friends: { label: 'Friends', help: 'Only people you follow who follow you back.' },
  anonymous: { label: 'Anonymous', help: 'Nobody sees who it is.' },
}
