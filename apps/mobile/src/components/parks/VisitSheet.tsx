import { Button, Row, Sheet, Text } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { changeAudience, leave, stillHere } from '@/hooks/api/visits'
import type { Visit } from '@/store/visit-steps'
import { AudiencePicker } from './AudiencePicker'
import { namesOf } from './words'

interface Props {
  visit: Visit
  timeLeft: string
  onClose: () => void
  onOpenPark?: () => void
}

export function VisitSheet({ visit, timeLeft, onClose, onOpenPark }: Props) {
  const dogs = useMyDogs().data?.items.filter(({ id }) => visit.dogIds.includes(id)) ?? []
  const closing = (act: () => void) => () => {
    onClose()
    act()
  }
  return (
    <Sheet
      visible
      title={`At ${visit.place.name}`}
      onClose={onClose}
      footer={
        <>
          <Row>
            <Button
              label="Leave"
              variant="outline"
              style={{ flex: 1 }}
              onPress={closing(() => leave(visit))}
            />
            <Button
              label="Still here"
              style={{ flex: 1 }}
              disabled={visit.endsAt === null}
              onPress={closing(() => stillHere(visit))}
            />
          </Row>
          {onOpenPark && (
            <Button label="See who is here" variant="ghost" onPress={closing(onOpenPark)} />
          )}
        </>
      }
    >
      <Text color="textSecondary">
        {namesOf(dogs.map(({ name }) => name))} · {timeLeft}. A check-in ends by itself after 90
        minutes, and &quot;Still here&quot; starts them again.
      </Text>
      <AudiencePicker value={visit.audience} onChange={(next) => changeAudience(visit, next)} />
    </Sheet>
  )
}
