import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useRef, useState, type ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel'
import { IconButton, Text } from '@/components/ui'
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme'

/** A drag must be this clearly sideways, so that the page around can still scroll. */
const SIDEWAYS = 12

// A new function would rebuild the gesture, and drop a drag that is under way.
const sidewaysOnly = (gesture: CarouselPanGesture) => gesture.activeOffsetX([-SIDEWAYS, SIDEWAYS])

interface Props<Item> {
  items: Item[]
  startAt?: number
  renderItem: (item: Item, page: { index: number; current: boolean }) => ReactElement
  style: StyleProp<ViewStyle>
}

/** Pictures side by side, turned by a swipe or by buttons. */
export function Pager<Item>({ items, startAt = 0, renderItem, style }: Props<Item>) {
  const styles = useStyles()
  const carousel = useRef<CarouselRef>(null)
  const [shown, setShown] = useState(startAt)
  // No page is current in mid-turn: a browser ends a drag with a click, which must not press one.
  const [turning, setTurning] = useState(false)
  const [first] = items
  if (first === undefined) return null
  if (items.length === 1) {
    return <View style={style}>{renderItem(first, { index: 0, current: true })}</View>
  }
  return (
    <View style={style}>
      <Carousel
        ref={carousel}
        data={items}
        loop={false}
        defaultIndex={startAt}
        renderWindowSize={3}
        style={styles.fill}
        onScrollStart={() => setTurning(true)}
        onSnapToItem={(index) => {
          setShown(index)
          setTurning(false)
        }}
        onConfigurePanGesture={sidewaysOnly}
        renderItem={({ item, index }) =>
          renderItem(item, { index, current: index === shown && !turning })
        }
      />
      {shown > 0 && (
        <IconButton
          icon={ChevronLeft}
          label="Previous"
          color="onStage"
          style={[styles.turn, { left: space.sm }]}
          onPress={() => carousel.current?.prev()}
        />
      )}
      {shown < items.length - 1 && (
        <IconButton
          icon={ChevronRight}
          label="Next"
          color="onStage"
          style={[styles.turn, { right: space.sm }]}
          onPress={() => carousel.current?.next()}
        />
      )}
      <PageCount page={shown + 1} of={items.length} />
    </View>
  )
}

export function PageCount({ page, of }: { page: number; of: number }) {
  const styles = useStyles()
  return (
    <View style={styles.count}>
      <Text variant="caption" bold color="onStage">
        {page} of {of}
      </Text>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  fill: { width: '100%', height: '100%' },
  turn: {
    position: 'absolute',
    top: '50%',
    marginTop: -TOUCH_TARGET / 2,
    backgroundColor: colors.scrim,
  },
  count: {
    position: 'absolute',
    top: space.md,
    left: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}))
