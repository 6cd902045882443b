import { dogCountLabel } from '@romp/shared'
import Clock from 'lucide-react-native/icons/clock'
import Radio from 'lucide-react-native/icons/radio'
import { View } from 'react-native'
import { Button, Text, Touchable } from '@/components/ui'
import { useSocketStatus } from '@/hooks/use-socket'
import { plural } from '@/lib/format'
import { radius, space, themedStyles } from '@/theme'
import { Connection } from '../Connection'
import { KINDS } from '../kinds'
import type { MapModel } from '../use-map-model'
import { useStaleWords } from '../use-stale-words'
import type { Listing } from './use-listing'
import { formatHour, formatWeekday } from './usual-time'

interface Props {
  map: MapModel
  listing: Listing
  onToggle: () => void
}

function titleOf({ usualTime, from, filter: { kind } }: MapModel, { loaded, places }: Listing) {
  if (usualTime) return `${formatWeekday(usualTime.weekday, 'long')}, ${formatHour(usualTime.hour)}`
  if (!loaded) return KINDS[kind].label
  if (from === 'favourites') return plural(places, 'favourite')
  return `${plural(places, kind)} ${from === 'search' ? 'found' : 'in view'}`
}

function usualWords({ usual }: MapModel, { rows, dogs }: Listing) {
  if (!usual.data) return usual.isPaused ? 'Needs a connection' : 'Not loaded yet'
  if (dogs > 0) return `Usually ${dogCountLabel(dogs)} in view`
  return rows.some((row) => row.reading.count === 0)
    ? 'Usually no check-ins'
    : 'Too few visits to say'
}

function Status({ map, listing }: Omit<Props, 'onToggle'>) {
  const socket = useSocketStatus()
  const age = useStaleWords(map.asOf)
  const live = socket === 'live' && !map.stale
  const detail = live ? listing.dogs > 0 && `${dogCountLabel(listing.dogs)} out now` : age
  return <Connection live={live} offline={socket === 'offline'} hadCounts={!!age} detail={detail} />
}

export function SheetHeader({ map, listing, onToggle }: Props) {
  const styles = useStyles()
  const { usualTime, counts } = map
  return (
    <View style={styles.header}>
      <Touchable wide aria-expanded={map.listOpen} onPress={onToggle} style={styles.toggle}>
        <Text variant="title" numberOfLines={1}>
          {titleOf(map, listing)}
        </Text>
        {counts && !usualTime ? (
          <Status map={map} listing={listing} />
        ) : (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {usualTime ? usualWords(map, listing) : 'Nearest first'}
          </Text>
        )}
      </Touchable>
      <View style={styles.handle} />
      {counts && (
        <Button
          compact
          variant="tinted"
          icon={map.view.width < 360 ? undefined : usualTime ? Radio : Clock}
          label={usualTime ? 'Back to live' : 'Usually busy'}
          onPress={usualTime ? () => map.setUsualTime(undefined) : map.showUsual}
          style={styles.mode}
        />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: space.lg },
  toggle: { flex: 1, paddingTop: 18, paddingBottom: 6, paddingLeft: space.lg, paddingRight: 4 },
  handle: {
    position: 'absolute',
    top: 7,
    left: '50%',
    marginLeft: -20,
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
    pointerEvents: 'none',
  },
  mode: { marginTop: space.md, borderRadius: radius.pill },
}))
