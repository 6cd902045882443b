import { lostDogLabel } from '@romp/shared'
import { Button, Card, confirm, Row, Stack, Text } from '@/components/ui'
import { newReports } from '@/hooks/api/rescue'
import { useAppNavigation } from '@/navigation'
import { useOnline } from '@/services/online'
import { outbox } from '@/store/outbox'
import { space, themedStyles } from '@/theme'

async function discard(id: string) {
  const question = { title: 'Discard this report?', message: 'Nobody has seen it yet.' }
  if (await confirm({ ...question, confirmLabel: 'Discard', danger: true })) outbox.discard(id)
}

/** Someone who has lost a dog must never believe that an alert is out when it is not. */
export function UnsentReports() {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const online = useOnline()
  return newReports.useUnsent().map(({ id, payload, state, error }) => {
    const waiting = online
      ? (error ?? 'Sending…')
      : 'It will be sent when you are back online with the app open.'
    return (
      <Card key={id} style={styles.card}>
        <Stack gap="xs" role="status">
          <Text bold>Your report has not gone out yet</Text>
          <Text variant="small">
            {lostDogLabel(payload.draft)}. Nobody has been alerted.{' '}
            {state === 'failed' ? error : waiting}
          </Text>
        </Stack>
        {state !== 'sending' && (
          <Row>
            {online && (
              <Button compact variant="tinted" label="Retry" onPress={() => outbox.retry(id)} />
            )}
            {state === 'failed' && (
              <Button
                compact
                variant="outline"
                label="Edit"
                onPress={() => navigation.navigate('LostReportForm', { unsentId: id })}
              />
            )}
            <Button compact variant="outline" label="Discard" onPress={() => void discard(id)} />
          </Row>
        )}
      </Card>
    )
  })
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, borderWidth: 2, borderColor: colors.offline },
}))
