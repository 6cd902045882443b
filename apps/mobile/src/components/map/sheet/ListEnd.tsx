import { toPoint } from '@romp/shared'
import Plus from 'lucide-react-native/icons/plus'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { StyleSheet } from 'react-native'
import { Button, Row, Stack, Text } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { space } from '@/theme'
import type { MapModel } from '../use-map-model'
import { MIN_ZOOM } from '../view'
import type { Listing } from './use-listing'

function wordsFor(map: MapModel, { rows, places }: Listing) {
  const { from, filter, search } = map
  if (places > rows.length) {
    return `Showing ${rows.length} of ${places.toLocaleString()}. Zoom in or search for the rest.`
  }
  if (rows.length > 0) return
  if (from === 'favourites') return 'No favourites yet. Open a park and tap its star.'
  if (filter.fenced || filter.water) return 'No parks here are known to match your filters.'
  if (from === 'search')
    return `No ${filter.kind}s match “${search.trim()}”. Try a street or a town.`
  return filter.kind === 'park'
    ? 'No parks here yet. Add the one you walk to.'
    : `No ${filter.kind}s here.`
}

/** Under the rows, or in place of them: why there are no more, and what to do about it. */
export function ListEnd({ map, listing }: { map: MapModel; listing: Listing }) {
  const navigation = useAppNavigation()
  const { from, filter, view } = map
  const words = wordsFor(map, listing)
  const empty = listing.places === 0
  const filteredOut = empty && (filter.fenced || filter.water || from === 'favourites')
  const { lat, lng } = toPoint(view)
  return (
    <Stack style={styles.end}>
      {!!words && (
        <Text role="status" color="textSecondary">
          {words}
        </Text>
      )}
      <Row wrap>
        {filteredOut ? (
          <Button compact label="Show all parks" onPress={map.clearFilters} style={styles.button} />
        ) : (
          filter.kind === 'park' && (
            <Button
              compact
              variant={empty ? 'primary' : 'outline'}
              icon={Plus}
              label="Add a park"
              onPress={() => navigation.navigate('AddPark', { at: `${lat},${lng}` })}
              style={styles.button}
            />
          )
        )}
        {from === 'area' && view.zoom > MIN_ZOOM && (
          <Button
            compact
            variant="outline"
            icon={ZoomOut}
            label="Look wider"
            onPress={map.widen}
            style={styles.button}
          />
        )}
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({
  end: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.lg },
  button: { flexGrow: 1 },
})
