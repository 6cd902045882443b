import type { Comment, Post } from '@romp/shared'
import type { FlashListRef } from '@shopify/flash-list'
import type { Ref } from 'react'
import { View } from 'react-native'
import { MediaCarousel } from '@/components/media/MediaCarousel'
import { PagedList, SkeletonRows, Text } from '@/components/ui'
import { invalidate } from '@/hooks/api'
import { useComments, useUnsentComments } from '@/hooks/api/comments'
import { space, themedStyles } from '@/theme'
import { CommentRow, UnsentComments } from './CommentRows'
import { PostHeader } from './PostHeader'
import { PostReactions } from './PostReactions'

interface Props {
  post: Post
  onComment: () => void
  onDeleted: () => void
  ref: Ref<FlashListRef<Comment>>
}

/** A whole post, and under it its comments, newest first. */
export function PostThread({ post, onComment, onDeleted, ref }: Props) {
  const styles = useStyles()
  const comments = useComments(post.id)
  const hasUnsent = useUnsentComments(post.id).length > 0
  const header = (
    <>
      <View style={styles.post}>
        <PostHeader post={post} onDeleted={onDeleted} />
        <MediaCarousel items={post.media} />
        {!!post.caption && (
          <Text selectable style={[styles.caption, post.media.length > 0 && styles.underMedia]}>
            {post.caption}
          </Text>
        )}
        <PostReactions post={post} onComment={onComment} />
      </View>
      <UnsentComments postId={post.id} />
    </>
  )
  return (
    <PagedList
      ref={ref}
      query={{ ...comments, refetch: () => invalidate('getPost', 'listComments') }}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CommentRow comment={item} />}
      ListHeaderComponent={header}
      skeleton={<SkeletonRows count={2} />}
      empty={
        !hasUnsent && (
          <Text center color="textSecondary" style={styles.none}>
            No comments yet. Write the first one.
          </Text>
        )
      }
    />
  )
}

const useStyles = themedStyles((colors) => ({
  post: {
    marginBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  caption: { marginHorizontal: space.lg },
  underMedia: { marginTop: space.md },
  none: { padding: space.xl },
}))
