import { thumbUrlOf, type Comment, type Person } from '@romp/shared'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Avatar, IconButton, Row, Stack, Text, Touchable } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useUnsentComments } from '@/hooks/api/comments'
import { useNow } from '@/hooks/use-now'
import { formatAgo } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import { useCommentMenu } from './PostActionsHost'
import { UnsentStatus } from './UnsentStatus'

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
    <Row align="flex-start" gap="xs" testID="comment" style={styles.row}>
      <Touchable
        aria-label={`${displayName}’s profile`}
        onPress={() => navigation.navigate('UserProfile', { userId: id })}
      >
        <Avatar size={32} name={displayName} url={avatarUrl && thumbUrlOf(avatarUrl)} />
      </Touchable>
      <Stack grow gap="none">
        <Text variant="small" color="textSecondary">
          <Text variant="small" bold>
            {displayName}
          </Text>
          {facts}
        </Text>
        <Text selectable>{body}</Text>
        {children}
      </Stack>
      {action}
    </Row>
  )
}

export function CommentRow({ comment }: { comment: Comment }) {
  const showMenu = useCommentMenu(comment)
  const now = useNow()
  return (
    <CommentFrame
      author={comment.author}
      body={comment.body}
      facts={` · ${formatAgo(comment.createdAt, now)}${comment.edited ? ' · Edited' : ''}`}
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
  row: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
})
