import MessageCircle from 'lucide-react-native/icons/message-circle'
import { Button, IconButton } from '@/components/ui'
import { useWrite } from '@/hooks/api'
import { useMe } from '@/hooks/api/account'
import { cachedThreadWith } from '@/hooks/api/threads'
import { useAppNavigation } from '@/navigation'

interface Props {
  userId: string
  /** An icon alone, for a row in a list. */
  compact?: boolean
  /** Tells a screen reader whom the icon is for. */
  name?: string
}

export function MessageButton({ userId, compact, name }: Props) {
  const navigation = useAppNavigation()
  const show = ({ id }: { id: string }) => navigation.navigate('Chat', { threadId: id })
  const open = useWrite('openThread', { onSuccess: show, invalidates: ['listThreads'] })
  if (userId === useMe().id) return null

  function press() {
    // A thread that is already known opens offline too.
    const known = cachedThreadWith(userId)
    if (known) show(known)
    else open.mutate({ body: { userId } })
  }

  return compact ? (
    <IconButton
      icon={MessageCircle}
      label={name ? `Message ${name}` : 'Message'}
      color="link"
      disabled={open.isPending}
      onPress={press}
    />
  ) : (
    <Button
      label="Message"
      variant="tinted"
      icon={MessageCircle}
      busy={open.isPending}
      onPress={press}
    />
  )
}
