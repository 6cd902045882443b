import { placeKind } from '@romp/shared'
import Star from 'lucide-react-native/icons/star'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { Chip, Row, SearchField, Segmented } from '@/components/ui'
import { radius, space, themedStyles } from '@/theme'
import { KINDS } from './kinds'
import { floating } from './map-colors'
import { MapButton } from './MapButton'
import type { MapModel } from './use-map-model'

const KIND_OPTIONS = placeKind.options.map((value) => ({ value, label: KINDS[value].label }))
const KINDS_WIDTH = 204

const FEATURES = [
  ['fenced', 'Fenced'],
  ['water', 'Water'],
] as const

/** Search and the filters, floating over the top of the map. */
export function MapFilters({ map }: { map: MapModel }) {
  const styles = useStyles()
  const { fontScale } = useWindowDimensions()
  const { filter, favouritesOnly } = map
  return (
    <View style={styles.filters}>
      <Row style={styles.searchRow}>
        <View style={styles.grow}>
          <SearchField
            label={`Search ${filter.kind}s`}
            value={map.search}
            onChangeText={map.setSearch}
            onSubmitEditing={() => map.setListOpen(false)}
            style={styles.search}
          />
        </View>
        <MapButton
          icon={Star}
          label="Favourites only"
          role="checkbox"
          aria-checked={favouritesOnly}
          variant={favouritesOnly ? 'primary' : 'card'}
          filled={favouritesOnly}
          onPress={map.toggleFavourites}
        />
      </Row>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <View style={{ width: KINDS_WIDTH * fontScale }}>
          <Segmented
            label="Show"
            options={KIND_OPTIONS}
            value={filter.kind}
            onChange={map.chooseKind}
          />
        </View>
        {filter.kind === 'park' &&
          FEATURES.map(([feature, label]) => (
            <Chip
              key={feature}
              label={label}
              selected={!!filter[feature]}
              onPress={() => map.toggleFeature(feature)}
            />
          ))}
      </ScrollView>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  filters: { paddingTop: space.sm, gap: space.xs, pointerEvents: 'box-none' },
  searchRow: { paddingHorizontal: space.md },
  grow: { flex: 1 },
  search: {
    minHeight: 46,
    borderRadius: radius.pill,
    borderColor: colors.hairline,
    ...floating(colors),
  },
  scroller: { alignSelf: 'flex-start', maxWidth: '100%' },
  chips: { alignItems: 'center', gap: 6, paddingHorizontal: space.md },
}))
