import type { Point } from '@romp/shared'
import Building from 'lucide-react-native/icons/building'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import Trees from 'lucide-react-native/icons/trees'
import { useState } from 'react'
import {
  Button,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  SearchField,
  SkeletonRows,
  Stack,
  Text,
} from '@/components/ui'
import { useRoute } from '@/hooks/api'
import { useServerInfo } from '@/hooks/api/account'
import { useDebounced } from '@/hooks/use-debounced'
import { request } from '@/services/http'
import { locate } from '@/services/location'

export interface Home {
  homeLat: number
  homeLng: number
  homeName: string | null
}

const homeAt = ({ lat, lng }: Point, homeName: string | null): Home => ({
  homeLat: lat,
  homeLng: lng,
  homeName,
})

async function findHome(): Promise<Home | null> {
  const fix = await locate({ ask: true })
  if (!fix) return null
  // The name is only a label, so a home can do without one.
  const towns = await request('listCities', { query: { ...fix, limit: 1 } }).catch(() => undefined)
  const town = towns?.items[0]
  return homeAt(fix, town ? `Near ${town.label}` : null)
}

export function HomePicker({ onPick }: { onPick: (home: Home) => void }) {
  const demo = useServerInfo().data?.demo
  const [finding, setFinding] = useState<'idle' | 'busy' | 'failed'>('idle')
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim())
  const cities = useRoute(
    'listCities',
    { query: { q, limit: 5 } },
    { enabled: q !== '', keepPrevious: true },
  )

  async function pickHere() {
    setFinding('busy')
    const home = await findHome()
    setFinding(home ? 'idle' : 'failed')
    if (home) onPick(home)
  }

  return (
    <Stack>
      <SearchField label="Search for your city" value={typed} onChangeText={setTyped} />
      {q === '' ? (
        <>
          <Button
            variant="tinted"
            icon={LocateFixed}
            label="Use my location"
            busy={finding === 'busy'}
            onPress={() => void pickHere()}
          />
          {finding === 'failed' && (
            <Notice
              tone="warning"
              text="Your location is not available. Search for your city instead."
            />
          )}
          {demo && (
            <Button
              variant="tinted"
              icon={Trees}
              label={`Use the demo town, ${demo.town}`}
              onPress={() => onPick(homeAt(demo.centre, demo.town))}
            />
          )}
        </>
      ) : (
        <QueryView
          query={cities}
          skeleton={<SkeletonRows count={2} />}
          empty={
            <Text color="textSecondary">
              No city starts with “{q}”. Try the nearest larger one.
            </Text>
          }
        >
          {({ items }) => (
            <RowGroup>
              {items.map((city) => (
                <ListRow
                  key={`${city.lat},${city.lng}`}
                  icon={Building}
                  title={city.label}
                  onPress={() => onPick(homeAt(city, city.label))}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      )}
      {q !== '' && (
        <Text variant="caption" color="textSecondary">
          City list adapted from GeoNames (geonames.org), CC BY 4.0
        </Text>
      )}
    </Stack>
  )
}
