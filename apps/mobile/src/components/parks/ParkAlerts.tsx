import { MODERATE_FROM, type ParkPreferences } from '@romp/shared'
import Moon from 'lucide-react-native/icons/moon'
import Users from 'lucide-react-native/icons/users'
import { RowGroup, Section, SwitchRow } from '@/components/ui'
import { useParkPreferences } from '@/hooks/api/saved-parks'
import { pushService } from '@/services/push'

export function ParkAlerts({ placeId, liveCount }: { placeId: string; liveCount: number | null }) {
  const { preferences, change } = useParkPreferences(placeId)
  const isQuiet = liveCount !== null && liveCount < MODERATE_FROM && !preferences.alertWhenQuiet
  const toggle = (alert: keyof ParkPreferences) => (isOn: boolean) => {
    if (isOn) void pushService.register()
    change({ [alert]: isOn })
  }
  return (
    <Section title="Alerts">
      <RowGroup>
        <SwitchRow
          icon={Moon}
          title="Tell me when it is quiet"
          subtitle={isQuiet ? 'It is quiet now.' : 'Once, when it is down to one dog or none.'}
          disabled={isQuiet}
          value={preferences.alertWhenQuiet}
          onChange={toggle('alertWhenQuiet')}
        />
        <SwitchRow
          icon={Users}
          title="Tell me when a friend arrives"
          subtitle="At most once a day for each friend."
          value={preferences.alertOnFriend}
          onChange={toggle('alertOnFriend')}
        />
      </RowGroup>
    </Section>
  )
}
