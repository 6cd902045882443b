import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import Plus from 'lucide-react-native/icons/plus'
import { useState } from 'react'
import { Board, type BoardFilter } from '@/components/rescue/Board'
import { UnsentReports } from '@/components/rescue/UnsentReports'
import { Button, IconButton, Screen, Segmented, Stack } from '@/components/ui'
import type { ScreenProps } from '@/navigation'

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'lost', label: 'Lost' },
  { value: 'found', label: 'Found' },
  { value: 'mine', label: 'Mine' },
] as const

export function RescueScreen({ navigation }: ScreenProps<'Rescue'>) {
  const [filter, setFilter] = useState<BoardFilter>('all')
  const [asMap, setAsMap] = useState(false)
  return (
    <Screen
      scroll={false}
      actions={
        <IconButton
          icon={asMap ? List : MapIcon}
          label={asMap ? 'Show as a list' : 'Show on a map'}
          onPress={() => setAsMap(!asMap)}
        />
      }
      footer={
        <Button
          icon={Plus}
          label="Report a dog"
          onPress={() => navigation.navigate('LostReportForm')}
        />
      }
    >
      <Stack padding="lg">
        <UnsentReports />
        <Segmented<BoardFilter>
          label="Show"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <Board filter={filter} asMap={asMap} />
    </Screen>
  )
}
