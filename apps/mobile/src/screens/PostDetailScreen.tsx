import type { Comment } from '@romp/shared'
import type { FlashListRef } from '@shopify/flash-list'
import { useRef } from 'react'
import { CommentComposer, useCommentForm } from '@/components/posts/CommentComposer'
import { PostActionsHost } from '@/components/posts/PostActionsHost'
import { PostThread } from '@/components/posts/PostThread'
import { QueryView, Screen } from '@/components/ui'
import { usePost } from '@/hooks/api/posts'
import type { ScreenProps } from '@/navigation'
import { isGone } from '@/services/api-error'

/** Leaves room for the comment itself, which stands just above the first row. */
const NEW_COMMENT_ROOM = 160

export function PostDetailScreen({ navigation, route }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params
  const query = usePost(postId)
  const list = useRef<FlashListRef<Comment>>(null)
  const form = useCommentForm(postId, () => {
    const top = list.current?.getFirstItemOffset() ?? 0
    list.current?.scrollToOffset({ offset: Math.max(0, top - NEW_COMMENT_ROOM) })
  })
  function leave() {
    form.allowLeaving()
    navigation.goBack()
  }
  const shown = query.data && !isGone(query.error)
  return (
    <Screen scroll={false} footer={shown && <CommentComposer form={form} />}>
      <PostActionsHost>
        <QueryView query={query}>
          {(post) => (
            <PostThread
              ref={list}
              post={post}
              onComment={() => form.setFocus('body')}
              onDeleted={leave}
            />
          )}
        </QueryView>
      </PostActionsHost>
    </Screen>
  )
}
