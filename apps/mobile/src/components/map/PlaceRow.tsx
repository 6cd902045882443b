import { TREND_LABEL, type Pin } from '@romp/shared'
import Star from 'lucide-react-native/icons/star'
import TrendingDown from 'lucide-react-native/icons/trending-down'
import TrendingUp from 'lucide-react-native/icons/trending-up'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { OpenNow } from '@/components/places/OpenNow'
import { KIND_LABEL } from '@/components/places/words'
import { Icon, Row, Stack, Text, Touchable } from '@/components/ui'
import { formatDistance } from '@/lib/format'
import { space } from '@/theme'
import { CountDisc } from './pins/CountDisc'
import { dogWords, levelWords, type Reading } from './reading'

const DISC = 40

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
  const dogs = dogWords(reading)
  const facts = isPark
    ? [pin.fenced && 'Fenced', pin.water && 'Water']
    : [pin.address || KIND_LABEL[pin.kind]]
  // A trend says more than the amenities, and a narrow phone has room for only one of them.
  const details = (trend ? [TREND_LABEL[trend]] : facts).filter(Boolean).join(' · ')

  return (
    <Touchable wide onPress={() => onPress(pin)} style={styles.row}>
      <Stack grow gap="none">
        <Row gap="xs">
          <Text bold numberOfLines={1}>
            {pin.name}
          </Text>
          {favourite && (
            <View role="img" aria-label="Favourite">
              <Icon icon={Star} size={14} color="link" filled />
            </View>
          )}
        </Row>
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
          <Text variant="small" color="textSecondary" style={styles.distance}>
            {formatDistance(metres)}
          </Text>
        </Row>
        {!isPark && <OpenNow place={pin} />}
      </Stack>
      {/* Seen first, but read out after the name. */}
      <View role="img" aria-label={dogs} aria-hidden={!dogs} style={styles.disc}>
        <CountDisc kind={pin.kind} basis={reading.basis} count={reading.count} size={DISC} />
      </View>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingLeft: space.lg + DISC + space.md,
    paddingRight: space.lg,
    paddingVertical: 10,
  },
  disc: { position: 'absolute', left: space.lg },
  distance: { flexShrink: 0, marginLeft: 'auto', paddingLeft: space.sm },
})
