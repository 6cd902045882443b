import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import { confirm, ListRow, RowGroup, Section, toast, toastError } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { plural } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { deleteAccount, signOut } from '@/services/auth'
import { outbox } from '@/store/outbox'

async function askToSignOut() {
  const unsent = outbox.writes.getState().length
  const agreed = await confirm({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `You will lose ${plural(unsent, 'change')} still waiting to be sent.`
        : undefined,
    confirmLabel: 'Sign out',
    danger: unsent > 0,
  })
  if (agreed) await signOut()
}

async function askToDelete() {
  const agreed = await confirm({
    title: 'Delete your account?',
    message:
      'Your profile disappears now, and your dogs, posts and messages are erased within 30 days. Upcoming bookings are cancelled under the usual refund rules. This cannot be undone.',
    confirmLabel: 'Delete my account',
    danger: true,
  })
  if (!agreed) return
  await deleteAccount()
  toast('Your account was deleted')
}

export function AccountSettings() {
  const navigation = useAppNavigation()
  const { email, isSample } = useMe()
  return (
    <Section title="Account">
      <RowGroup>
        {!isSample && (
          <ListRow
            icon={KeyRound}
            title="Change password"
            subtitle={email}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        <ListRow
          icon={LogOut}
          title="Sign out"
          trailing={null}
          onPress={() => void askToSignOut().catch(toastError)}
        />
        <ListRow
          icon={Trash}
          title="Delete account"
          danger
          trailing={null}
          onPress={() => void askToDelete().catch(toastError)}
        />
      </RowGroup>
    </Section>
  )
}
