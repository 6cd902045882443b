import type { Post } from '@romp/shared'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { StyleSheet } from 'react-native'
import { Icon, Row, Text, Touchable } from '@/components/ui'
import { useCommentCount } from '@/hooks/api/comments'
import { useLike } from '@/hooks/api/posts'
import { plural } from '@/lib/format'
import { space } from '@/theme'

export function PostReactions({ post, onComment }: { post: Post; onComment: () => void }) {
  const { liked, count, toggle } = useLike(post)
  const comments = useCommentCount(post)
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={liked}
        aria-label={`Like, ${plural(count, 'like')}`}
        style={styles.reaction}
        onPress={toggle}
      >
        <Icon icon={Heart} size={22} filled={liked} color={liked ? 'link' : 'text'} />
        <Text variant="small" bold>
          {count.toLocaleString()}
        </Text>
      </Touchable>
      <Touchable
        aria-label={`Comment, ${plural(comments, 'comment')}`}
        style={styles.reaction}
        onPress={onComment}
      >
        <Icon icon={MessageCircle} size={22} />
        <Text variant="small" bold>
          {comments.toLocaleString()}
        </Text>
      </Touchable>
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { padding: space.xs },
  reaction: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: space.md },
})
