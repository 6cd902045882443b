import Ban from 'lucide-react-native/icons/ban'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { AudiencePicker } from '@/components/parks/AudiencePicker'
import { ListRow, RowGroup, Section, SwitchRow } from '@/components/ui'
import { useSettings } from '@/hooks/api/settings'
import { useAppNavigation } from '@/navigation'

export function PrivacySettings() {
  const navigation = useAppNavigation()
  const { settings, change } = useSettings()
  return (
    <Section title="Privacy">
      <AudiencePicker value={settings.audience} onChange={(audience) => change({ audience })} />
      <RowGroup>
        <SwitchRow
          icon={EyeOff}
          title="Hide my activity"
          subtitle="Nobody sees when you are active or typing, and you do not see theirs."
          value={settings.hideActivity}
          onChange={(hideActivity) => change({ hideActivity })}
        />
        <ListRow icon={Ban} title="Blocked people" onPress={() => navigation.navigate('Blocked')} />
      </RowGroup>
    </Section>
  )
}
