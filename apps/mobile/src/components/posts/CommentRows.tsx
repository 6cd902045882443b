import { thumbUrlOf, type Comment, type Person } from '@romp/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Avatar, IconButton, Row, Text, Touchable } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useUnsentComments } from '@/hooks/api/comments'
import { useNow } from '@/hooks/use-now'
import { formatAgo } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { useCommentMenu } from './PostActionsHost'
import { UnsentStatus } from './UnsentStatus'

const AVATAR = 32

interface FrameProps {
  author: Person
  body: string
  facts?: string
  action?: ReactNode
  children?: ReactNode
}

function CommentFrame({ author, body, facts, action, children }: FrameProps) {
  const navigation = useAppNavigation()
  const { id, displayName, avatarUrl } = author
  return (
    <View testID="comment" style={styles.comment}>
      <Row gap="none">
        <Touchable
          wide
          style={styles.author}
          onPress={() => navigation.navigate('UserProfile', { userId: id })}
        >
          <Avatar size={AVATAR} name={displayName} url={avatarUrl && thumbUrlOf(avatarUrl)} />
          <Text variant="small" bold numberOfLines={1}>
            {displayName}
          </Text>
          <Text variant="small" color="textSecondary" style={styles.facts}>
            {facts}
          </Text>
        </Touchable>
        {action}
      </Row>
      <View style={styles.body}>
        <Text selectable>{body}</Text>
        {children}
      </View>
    </View>
  )
}

export function CommentRow({ comment }: { comment: Comment }) {
  const showMenu = useCommentMenu(comment)
  const now = useNow()
  return (
    <CommentFrame
      author={comment.author}
      body={comment.body}
      facts={`${formatAgo(comment.createdAt, now)}${comment.edited ? ' · Edited' : ''}`}
      action={
        <IconButton
          icon={Ellipsis}
          label="Comment options"
          color="textSecondary"
          onPress={showMenu}
        />
      }
    />
  )
}

export function UnsentComments({ postId }: { postId: string }) {
  const me = useMe()
  return [...useUnsentComments(postId)].reverse().map((write) => (
    <CommentFrame key={write.id} author={me} body={write.payload.body}>
      <UnsentStatus write={write} kind="comment" />
    </CommentFrame>
  ))
}

const styles = StyleSheet.create({
  comment: { paddingBottom: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  author: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
  },
  facts: { flexShrink: 0 },
  body: { marginLeft: AVATAR + space.sm, marginRight: space.md },
})
