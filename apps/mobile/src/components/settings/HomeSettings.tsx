import { MAX_ALERT_RADIUS_KM } from '@romp/shared'
import House from 'lucide-react-native/icons/house'
import { useState } from 'react'
import { HomePicker } from '@/components/account/HomePicker'
import { ChipGroup, ListRow, RowGroup, Section, Sheet, Stack } from '@/components/ui'
import { useSettings } from '@/hooks/api/settings'
import { formatDistance } from '@/lib/format'

const RADII_KM = [2, 5, 10, 25, 50, MAX_ALERT_RADIUS_KM]

export function HomeSettings() {
  const { settings, change } = useSettings()
  const [picking, setPicking] = useState(false)
  const radii = [...new Set([...RADII_KM, settings.alertRadiusKm])].sort((a, b) => a - b)
  return (
    <Section title="Home">
      <RowGroup>
        <ListRow
          icon={House}
          title={settings.homeName ?? 'Your home'}
          subtitle="Nobody else sees this."
          onPress={() => setPicking(true)}
        />
        <Stack padding="lg">
          <ChipGroup
            label="Alert radius"
            help={`You hear of dogs lost within ${formatDistance(settings.alertRadiusKm * 1000)} of home.`}
            options={radii.map((km) => ({ value: km, label: formatDistance(km * 1000) }))}
            value={settings.alertRadiusKm}
            onChange={(alertRadiusKm: number) => change({ alertRadiusKm })}
          />
        </Stack>
      </RowGroup>
      <Sheet visible={picking} title="Change home" onClose={() => setPicking(false)}>
        <HomePicker
          onPick={(home) => {
            change(home)
            setPicking(false)
          }}
        />
      </Sheet>
    </Section>
  )
}
