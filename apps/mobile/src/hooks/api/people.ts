import { followTarget, type FollowTarget, type UserProfile } from '@romp/shared'
import { z } from 'zod'
import { toastError } from '@/components/ui'
import { request } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { defineWrite } from '@/store/outbox'
import { updateAnswers } from './keys'
import { useRoute, useWrite } from './route'

export const useUser = (id: string) => useRoute('getUser', { params: { id } }, { persist: true })
export const useDog = (id: string) => useRoute('getDog', { params: { id } }, { persist: true })

export type FollowState = Pick<UserProfile, 'isFollowed' | 'followerCount'>

function withFollow<State extends FollowState>(state: State, isFollowed: boolean): State {
  const followerCount = state.followerCount + Number(isFollowed) - Number(state.isFollowed)
  return { ...state, isFollowed, followerCount }
}

const follows = defineWrite({
  kind: 'follow',
  payload: followTarget.extend({ isFollowed: z.boolean() }),
  lane: ({ targetId }) => `follow.${targetId}`,
  subject: ({ targetId }) => targetId,
  async send({ isFollowed, ...params }, { signal }) {
    await request(isFollowed ? 'follow' : 'unfollow', { params }, { signal })
    const match = { params: { id: params.targetId } }
    updateAnswers('getUser', match, (user) => withFollow(user, isFollowed))
    updateAnswers('getDog', match, (dog) => withFollow(dog, isFollowed))
    // A follow changes the feed, and may make two people friends.
    void queryClient.invalidateQueries()
  },
  onRefused: toastError,
})

/** The server's word on a follow, with any change that is still on its way laid over it. */
export function useFollow(target: FollowTarget, known: FollowState) {
  const unsent = follows.useUnsent(({ targetId }) => targetId === target.targetId)
  const wanted = unsent.at(-1)?.payload
  const { isFollowed, followerCount } = wanted ? withFollow(known, wanted.isFollowed) : known
  return {
    isFollowed,
    followerCount,
    isWaiting: unsent[0]?.state === 'waiting',
    toggle: () => follows.add({ ...target, isFollowed: !isFollowed }),
  }
}

export const useUnblock = () =>
  useWrite('unblock', {
    onSuccess(_, { params }) {
      updateAnswers('listBlocked', {}, (page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== params.userId),
      }))
      void queryClient.invalidateQueries()
    },
  })
