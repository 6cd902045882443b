import { AccountSettings } from '@/components/settings/AccountSettings'
import { HomeSettings } from '@/components/settings/HomeSettings'
import { NotificationSettings } from '@/components/settings/NotificationSettings'
import { PrivacySettings } from '@/components/settings/PrivacySettings'
import { Avatar, ListRow, Notice, RowGroup, Screen } from '@/components/ui'
import { useSettings } from '@/hooks/api/settings'
import type { ScreenProps } from '@/navigation'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { settings, isWaiting } = useSettings()
  return (
    <Screen
      footer={
        isWaiting && <Notice text="Not saved yet. Your changes go when you are back online." />
      }
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={settings.displayName} url={settings.avatarUrl} size={48} />}
          title={settings.displayName}
          subtitle="Name and photo"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </RowGroup>
      <HomeSettings />
      <PrivacySettings />
      <NotificationSettings />
      <AccountSettings />
    </Screen>
  )
}
