import { useEffect, useRef, useState } from 'react'
import { FlatList, Keyboard, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { optionsOf, Segmented } from '@/components/ui'
import { QueryPending } from '@/components/ui/QueryView'
import { radius, space, themedStyles } from '@/theme'
import { floating } from '../map-colors'
import { PlaceRow } from '../PlaceRow'
import type { MapModel } from '../use-map-model'
import { ListEnd } from './ListEnd'
import type { Listed, Order } from './listing'
import { SheetHeader } from './SheetHeader'
import { TimeSlider } from './TimeSlider'
import { useListing } from './use-listing'
import { useSheetDrag } from './use-sheet-drag'

const ORDERS = optionsOf<Order>(['nearest', 'quietest', 'busiest'], {
  nearest: 'Nearest',
  quietest: 'Quietest',
  busiest: 'Busiest',
})

/** The map as a list. It holds all that the pins and the heat show, in words. */
export function PlaceSheet({ map, low, high }: { map: MapModel; low: number; high: number }) {
  const styles = useStyles()
  const { listOpen: open, setListOpen: onChange, usualTime, filter, from } = map
  const [order, setOrder] = useState<Order>('nearest')
  const listing = useListing(map, order)
  const { drag, toggle, style } = useSheetDrag({ low, high, open, onChange })
  const list = useRef<FlatList<Listed>>(null)

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [open, order, filter, from])

  return (
    <Animated.View style={[styles.sheet, style]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <SheetHeader map={map} listing={listing} onToggle={toggle} />
        </View>
      </GestureDetector>
      {usualTime && <TimeSlider map={map} time={usualTime} />}
      {(open || !usualTime) && (
        <>
          {map.counts && listing.rows.length > 0 && (
            <View style={styles.order}>
              <Segmented label="Sort by" options={ORDERS} value={order} onChange={setOrder} />
            </View>
          )}
          {/* Not FlashList, whose reused rows a screen reader meets out of order. */}
          <FlatList
            ref={list}
            data={listing.loaded ? listing.rows : []}
            keyExtractor={(row) => row.pin.id}
            extraData={map.favourites}
            renderItem={({ item: { pin, metres, reading } }) => (
              <PlaceRow
                pin={pin}
                metres={metres}
                {...reading}
                favourite={map.favourites.has(pin.id)}
                onPress={map.openPlace}
              />
            )}
            ListFooterComponent={
              listing.loaded ? (
                <ListEnd map={map} listing={listing} />
              ) : (
                <QueryPending query={map.query} />
              )
            }
            windowSize={7}
            scrollEventThrottle={50}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            // Android has no such insets, and its keyboard would cover the last rows.
            onScrollBeginDrag={Keyboard.dismiss}
            // Reaching for more rows is a wish to see them.
            onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > space.lg && onChange(true)}
          />
        </>
      )}
    </Animated.View>
  )
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  order: { paddingHorizontal: space.lg, paddingTop: 2 },
}))
