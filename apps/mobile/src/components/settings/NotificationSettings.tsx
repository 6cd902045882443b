import { NOTIFICATION_LABEL, notificationKind, type NotificationKind } from '@romp/shared'
import { KIND_ICON } from '@/components/notifications/kinds'
import { RowGroup, Section, SwitchRow } from '@/components/ui'
import { useSettings } from '@/hooks/api/settings'

export function NotificationSettings() {
  const { settings, change } = useSettings()
  function turn(kind: NotificationKind, on: boolean) {
    const others = settings.mutedKinds.filter((muted) => muted !== kind)
    change({ mutedKinds: on ? others : [...others, kind] })
  }
  return (
    <Section title="Notifications">
      <RowGroup>
        {notificationKind.options.map((kind) => (
          <SwitchRow
            key={kind}
            icon={KIND_ICON[kind]}
            title={NOTIFICATION_LABEL[kind]}
            value={!settings.mutedKinds.includes(kind)}
            onChange={(on) => turn(kind, on)}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
