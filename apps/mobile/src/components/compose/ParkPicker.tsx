import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useState } from 'react'
import { Keyboard, View } from 'react-native'
import { addressOf } from '@/components/places/words'
import {
  Field,
  Icon,
  ListRow,
  Notice,
  RowGroup,
  SearchField,
  SkeletonRows,
  Text,
} from '@/components/ui'
import type { PostDraft } from '@/hooks/api/posts'
import { usePlaces } from '@/hooks/api/use-places'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'
import { messageOf } from '@/services/api-error'
import { useSuggestedParks } from './use-suggested-parks'

const MAX_FOUND = 8

type Park = NonNullable<PostDraft['park']>

interface Props {
  value: Park | null
  onChange: (park: Park | null) => void
  error?: string
}

/** The two nearest parks, or what a search finds. */
export function ParkPicker({ value, onChange, error }: Props) {
  const { point, fix } = useWhereabouts()
  const [q, setQ] = useState('')
  const searching = q.trim() !== ''
  const nearest = useSuggestedParks()
  const found = usePlaces({ kind: 'park', ...point, q, limit: MAX_FOUND }, searching)
  const query = searching ? found : nearest
  const isOffline = query.fetchStatus === 'paused'
  const listed = searching && isOffline ? undefined : query.data?.items

  function choose(park: Park | null) {
    onChange(park)
    setQ('')
    Keyboard.dismiss()
  }

  const row = (park: Park | null, subtitle?: string) => {
    const chosen = park?.id === value?.id
    return (
      <ListRow
        key={park?.id ?? ''}
        role="radio"
        aria-checked={chosen}
        title={park?.name ?? 'No park'}
        subtitle={subtitle}
        trailing={
          <Icon
            icon={chosen ? CircleCheck : Circle}
            color={chosen ? 'link' : 'inputEdge'}
            size={22}
          />
        }
        onPress={() => choose(park)}
      />
    )
  }
  const rows = (listed ?? []).map((place) => {
    const distance = place.distanceM !== null && formatDistance(place.distanceM)
    return row(place, [distance, addressOf(place)].filter(Boolean).join(' · '))
  })
  if (value && !searching && !listed?.some(({ id }) => id === value.id)) rows.push(row(value))
  if (!searching) rows.push(row(null))

  return (
    <Field label="Park" help={`Nearest to ${fix ? 'you' : 'home'} first.`} error={error}>
      <SearchField
        label="Search parks"
        placeholder="Name, city, state or address"
        value={q}
        onChangeText={setQ}
      />
      {rows.length > 0 && (
        <View role="radiogroup" aria-label="Park">
          <RowGroup>{rows}</RowGroup>
        </View>
      )}
      {listed?.length === 0 && (
        <Text color="textSecondary" role="status">
          {searching
            ? 'No park matches. Try a city or a street.'
            : 'There are no parks on the map yet.'}
        </Text>
      )}
      {!listed && isOffline && <Notice text="Finding parks needs a connection." />}
      {!listed && !isOffline && !query.isError && <SkeletonRows count={2} />}
      {!listed && query.isError && (
        <Notice
          tone="warning"
          text={messageOf(query.error)}
          action={{ label: 'Retry', onPress: () => void query.refetch() }}
        />
      )}
    </Field>
  )
}
