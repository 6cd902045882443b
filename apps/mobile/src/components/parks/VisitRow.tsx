import { AUDIENCE_WORDS, CHECK_IN_MS, MINUTE } from '@romp/shared'
import { useState } from 'react'
import { View } from 'react-native'
import { Button, Icon, Row, Stack, Text, Touchable } from '@/components/ui'
import { leave, stillHere } from '@/hooks/api/visits'
import { useOnline } from '@/services/online'
import type { Visit } from '@/store/visit-steps'
import { radius, space, themedStyles } from '@/theme'
import { AUDIENCE_ICON } from './AudiencePicker'
import { VisitSheet } from './VisitSheet'
import { timeLeftWords } from './words'

/** From here on, "Still here" stands in the row as well as in its sheet. */
const RUNNING_OUT_MS = 30 * MINUTE

interface Props {
  visit: Visit
  now: number
  title: string
  onOpenPark?: () => void
}

/** A visit under way: the time left, who can see it, and Leave. A press opens the rest. */
export function VisitRow({ visit, now, title, onOpenPark }: Props) {
  const styles = useStyles()
  const [isOpen, setOpen] = useState(false)
  const timeLeft = timeLeftWords(visit, now, useOnline())
  const leftMs = visit.endsAt === null ? CHECK_IN_MS : Math.min(CHECK_IN_MS, visit.endsAt - now)
  const detail = `${timeLeft} · ${AUDIENCE_WORDS[visit.audience].label}`
  return (
    <Row gap="xs">
      <Touchable wide onPress={() => setOpen(true)} style={styles.main}>
        <Stack gap="none">
          <Text variant="small" bold numberOfLines={1}>
            {title}
          </Text>
          <Row gap="xs">
            <Icon icon={AUDIENCE_ICON[visit.audience]} size={12} color="textSecondary" />
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {detail}
            </Text>
          </Row>
          <View style={styles.track}>
            <View style={[styles.left, { width: `${(100 * leftMs) / CHECK_IN_MS}%` }]} />
          </View>
        </Stack>
      </Touchable>
      {leftMs <= RUNNING_OUT_MS && (
        <Button compact label="Still here" onPress={() => stillHere(visit)} />
      )}
      <Button compact variant="outline" label="Leave" onPress={() => leave(visit)} />
      {isOpen && (
        <VisitSheet
          visit={visit}
          timeLeft={timeLeft}
          onOpenPark={onOpenPark}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  )
}

const useStyles = themedStyles((colors) => ({
  main: { flex: 1, paddingRight: space.sm },
  track: {
    height: 3,
    marginTop: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.hairline,
  },
  left: { height: 3, borderRadius: radius.pill, backgroundColor: colors.primary },
}))
