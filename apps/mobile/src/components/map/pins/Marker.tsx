import type { PlaceKind } from '@romp/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Star from 'lucide-react-native/icons/star'
import { memo } from 'react'
import { View } from 'react-native'
import { Icon, Text } from '@/components/ui'
import { plural } from '@/lib/format'
import { radius, themedStyles, TOUCH_TARGET } from '@/theme'
import { Pinned } from '../base/Pinned'
import type { Camera } from '../camera'
import { halo } from '../halo'
import { KINDS } from '../kinds'
import { floating, mapColorsOf } from '../map-colors'
import { dogWords, levelWords, type Reading } from '../reading'
import { CountDisc } from './CountDisc'
import { Dot } from './Dot'
import { loneOf, NAME_BOX, type PinGroup } from './grouping'

interface Props extends Pick<Reading, 'basis' | 'count'> {
  camera: Camera
  group: PinGroup
  kind: PlaceKind
  favourite?: boolean
  onPress?: (group: PinGroup) => void
}

const spoken = (...parts: (string | false | undefined)[]) => parts.filter(Boolean).join(', ')

const short = (count: number) => (count < 1000 ? `${count}` : `${Math.round(count / 1000)}k`)

/** Its props are plain values, so a change at one park redraws one marker. */
export const Marker = memo(function Marker(props: Props) {
  const { camera, group, kind, basis, count, favourite, onPress } = props
  const styles = useStyles()
  const pin = loneOf(group)
  const dogs = dogWords({ basis, count })
  const label = pin
    ? spoken(pin.name, favourite && 'favourite', levelWords({ basis, count }), dogs)
    : spoken(plural(group.places, kind), dogs, 'zoom in')

  return (
    <Pinned
      camera={camera}
      at={group}
      label={onPress && label}
      onPress={onPress && (() => onPress(group))}
    >
      {!pin ? (
        <Bubble {...props} />
      ) : kind === 'park' ? (
        <CountDisc {...{ kind, basis, count }} size={count ? 34 : 26} style={styles.disc} />
      ) : (
        <Dot icon={KINDS[kind].icon} />
      )}
      {favourite && (
        <View style={styles.star}>
          <Icon icon={Star} size={10} color="link" filled />
        </View>
      )}
      {!!group.name && (
        <Text
          center
          numberOfLines={2}
          allowFontScaling={false}
          style={[styles.name, styles[group.name.side]]}
        >
          {group.name.text}
        </Text>
      )}
    </Pinned>
  )
})

/** Takes no level's colour: many quiet parks are not one busy one. */
function Bubble({ group: { places }, kind, basis, count }: Props) {
  const styles = useStyles()
  const ink = basis === 'stale' ? 'textSecondary' : 'text'
  return (
    <View style={styles.bubbleRoom}>
      <View style={styles.bubble}>
        {!!count && (
          <View style={styles.dogs}>
            <Icon
              icon={PawPrint}
              size={12}
              color={basis === 'stale' ? ink : 'link'}
              filled={basis !== 'usual'}
            />
            <Text color={ink} allowFontScaling={false} style={styles.total}>
              {short(count)}
            </Text>
          </View>
        )}
        <Text color="textSecondary" allowFontScaling={false} style={styles.places}>
          {short(places)} {places === 1 ? kind : `${kind}s`}
        </Text>
      </View>
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  disc: {
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  star: {
    position: 'absolute',
    top: 1,
    right: 1,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  name: {
    position: 'absolute',
    left: (TOUCH_TARGET - NAME_BOX.width) / 2,
    width: NAME_BOX.width,
    maxWidth: NAME_BOX.width,
    fontSize: 11,
    lineHeight: NAME_BOX.lineHeight,
    fontWeight: '600',
    ...halo(mapColorsOf(colors).land),
  },
  under: { top: TOUCH_TARGET / 2 + NAME_BOX.gap },
  over: { bottom: TOUCH_TARGET / 2 + NAME_BOX.gap },
  bubbleRoom: { width: 96, alignItems: 'center', pointerEvents: 'box-none' },
  bubble: {
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.md,
    backgroundColor: colors.card,
    ...floating(colors),
  },
  dogs: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  total: { fontSize: 14, lineHeight: 16, fontWeight: '700' },
  places: { fontSize: 10, lineHeight: 13, fontWeight: '600' },
}))
