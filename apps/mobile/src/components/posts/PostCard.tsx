import type { Post } from '@romp/shared'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { frameRatioOf, MediaStill } from '@/components/media/MediaStill'
import { PageCount } from '@/components/media/Pager'
import { Card, Text, Touchable } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { PostHeader } from './PostHeader'
import { PostReactions } from './PostReactions'

export const PostCard = memo(function PostCard({ post }: { post: Post }) {
  const navigation = useAppNavigation()
  const open = () => navigation.navigate('PostDetail', { postId: post.id })
  const [first] = post.media
  return (
    <Card flush testID="post-card">
      <PostHeader post={post} />
      {(!!first || !!post.caption) && (
        <Touchable wide onPress={open}>
          {first && (
            <View
              role="img"
              aria-label={first.type === 'video' ? 'Video' : 'Photo'}
              style={{ aspectRatio: frameRatioOf(first) }}
            >
              <MediaStill item={first} />
              {post.media.length > 1 && <PageCount page={1} of={post.media.length} />}
            </View>
          )}
          {!!post.caption && (
            <Text numberOfLines={4} style={[styles.caption, first && styles.underMedia]}>
              {post.caption}
            </Text>
          )}
        </Touchable>
      )}
      <PostReactions post={post} onComment={open} />
    </Card>
  )
})

const styles = StyleSheet.create({
  caption: { marginHorizontal: space.lg },
  underMedia: { marginTop: space.md },
})
