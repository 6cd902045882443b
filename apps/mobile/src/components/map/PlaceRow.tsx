import { TREND_LABEL, type Pin } from '@romp/shared'
import Star from 'lucide-react-native/icons/star'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { OpenNow } from '@/components/places/OpenNow'
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui'
import { formatDistance } from '@/lib/format'
import { space } from '@/theme'
import { CountDisc } from './pins/CountDisc'
import { levelWords, spoken, spokenReading, type Reading } from './reading'

interface Props extends Reading {
  pin: Pin
  metres: number
  favourite?: boolean
  onPress: (pin: Pin) => void
}

export const PlaceRow = memo(function PlaceRow(props: Props) {
  const { pin, metres, favourite, onPress, ...reading } = props
  const { trend } = reading
  const isPark = pin.kind === 'park'
  const level = levelWords(reading)
  const distance = formatDistance(metres)
  const facts = isPark ? [pin.fenced && 'Fenced', pin.water && 'Water'] : [pin.address]
  const label = spoken(
    pin.name,
    favourite && 'favourite',
    spokenReading(reading),
    distance,
    ...facts,
  )
  // A trend says more than the amenities, and a narrow phone has room for only one of them.
  const details = (trend ? [TREND_LABEL[trend]] : facts).filter(Boolean).join(' · ')

  return (
    <Touchable
      wide
      aria-label={isPark ? label : undefined}
      onPress={() => onPress(pin)}
      style={styles.row}
    >
      <CountDisc kind={pin.kind} basis={reading.basis} count={reading.count} size={40} />
      <Stack grow gap="none">
        <Row gap="xs">
          <Text bold numberOfLines={1}>
            {pin.name}
          </Text>
          {favourite && <Icon icon={Star} size={14} color="link" filled />}
        </Row>
        {!!(level || details) && (
          <Row gap="xs">
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              <Text variant="small" color={reading.count ? 'text' : 'textSecondary'}>
                {level}
              </Text>
              {level && details ? ` · ${details}` : details}
            </Text>
            {!!trend && (
              <Icon
                icon={trend === 'filling' ? TrendingUp : TrendingDown}
                size={14}
                color="textSecondary"
              />
            )}
          </Row>
        )}
        {!isPark && <OpenNow place={pin} />}
      </Stack>
      <Text variant="small" color="textSecondary" style={styles.distance}>
        {distance}
      </Text>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  distance: { flexShrink: 0 },
})
