import type { Roster } from '@romp/shared'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import EyeOff from 'lucide-react-native/icons/eye-off'
import PawPrint from 'lucide-react-native/icons/paw-print'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useMemo, useState } from 'react'
import { View } from 'react-native'
import { Button, Card, Divider, EmptyState, ListRow, Section, SkeletonRows } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import type { RosterState } from '@/hooks/use-live-roster'
import { useNow } from '@/hooks/use-now'
import { plural } from '@/lib/format'
import { messageOf } from '@/services/api-error'
import { RosterRow } from './RosterRow'
import { Unfolding } from './Unfolding'
import { inRosterOrder } from './words'

const ROWS_AT_A_TIME = 25

function Dogs({ roster: { count, items } }: { roster: Roster }) {
  const me = useMe()
  const now = useNow()
  const [most, setMost] = useState(ROWS_AT_A_TIME)
  const shown = useMemo(() => inRosterOrder(items, me.id).slice(0, most), [items, me.id, most])
  const hidden = count - items.length
  return (
    // Each row has a hairline above it, and the card clips the first.
    <View style={{ marginTop: -1 }}>
      <Unfolding items={shown} keyOf={({ dog }) => dog.id}>
        {(entry) => (
          <>
            <Divider />
            <RosterRow entry={entry} isMine={entry.owner.id === me.id} now={now} />
          </>
        )}
      </Unfolding>
      {items.length > most && (
        <Button
          variant="ghost"
          label={`Show ${Math.min(ROWS_AT_A_TIME, items.length - most)} more`}
          onPress={() => setMost(most + ROWS_AT_A_TIME)}
        />
      )}
      {hidden > 0 && (
        <>
          <Divider />
          <ListRow
            icon={EyeOff}
            title={items.length > 0 ? `+${plural(hidden, 'other')}` : plural(hidden, 'dog')}
            subtitle="Checked in privately"
          />
        </>
      )}
      {count === 0 && (
        <EmptyState
          icon={PawPrint}
          title="No check-ins right now"
          help="Only dogs that check in are counted, so there may be others."
        />
      )}
    </View>
  )
}

function Missing({ state: { isOffline, error, retry } }: { state: RosterState }) {
  if (isOffline) {
    const help = 'Who is at a park is never saved on your phone.'
    return <EmptyState icon={WifiOff} title="This needs a connection" help={help} />
  }
  if (!error) return <SkeletonRows count={3} />
  return (
    <EmptyState
      icon={CircleAlert}
      title="This did not load"
      help={messageOf(error)}
      action={{ label: 'Retry', variant: 'tinted', onPress: retry }}
    />
  )
}

export function WhoIsHere({ state }: { state: RosterState }) {
  return (
    <Section title={state.isStale ? 'Who was here' : 'Who is here'}>
      <Card flush>{state.roster ? <Dogs roster={state.roster} /> : <Missing state={state} />}</Card>
    </Section>
  )
}
