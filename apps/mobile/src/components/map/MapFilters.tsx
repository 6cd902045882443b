import { placeKind } from '@romp/shared'
import Star from 'lucide-react-native/icons/star'
import { ScrollView, View } from 'react-native'
import { Chip, Row, SearchField } from '@/components/ui'
import { radius, space, themedStyles } from '@/theme'
import { KINDS } from './kinds'
import { floating, mapColorsOf } from './map-colors'
import { MapButton } from './MapButton'
import type { MapModel } from './use-map-model'

const FEATURES = [
  ['fenced', 'Fenced'],
  ['water', 'Water'],
] as const

/** Search and the filters, floating over the top of the map. */
export function MapFilters({ map }: { map: MapModel }) {
  const styles = useStyles()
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
        <View role="radiogroup" aria-label="Show" style={styles.kinds}>
          {placeKind.options.map((kind) => (
            <Chip
              key={kind}
              role="radio"
              label={KINDS[kind].label}
              icon={kind === filter.kind ? KINDS[kind].icon : undefined}
              selected={kind === filter.kind}
              onPress={() => map.chooseKind(kind)}
            />
          ))}
        </View>
        {filter.kind === 'park' && (
          <>
            <View style={styles.divider} />
            {FEATURES.map(([feature, label]) => (
              <Chip
                key={feature}
                label={label}
                selected={!!filter[feature]}
                onPress={() => map.toggleFeature(feature)}
              />
            ))}
          </>
        )}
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
  chips: { alignItems: 'center', gap: space.xs, paddingHorizontal: space.md },
  kinds: { flexDirection: 'row', gap: space.xs },
  divider: { width: 1, height: 20, backgroundColor: mapColorsOf(colors).label },
}))
