import {
  ASSISTANT_DISCLAIMER,
  EMERGENCY_OPENING,
  metresBetween,
  type AssistantMessage,
  type NearbyVet,
} from '@romp/shared'
import Siren from 'lucide-react-native/icons/siren'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { View, type ViewProps } from 'react-native'
import { Card, Icon, ListRow, Row, RowGroup, Stack, Text } from '@/components/ui'
import { useWhereabouts } from '@/hooks/use-whereabouts'
import { formatDistance } from '@/lib/format'
import { useAppNavigation } from '@/navigation'
import { radius, space, themedStyles } from '@/theme'

export function QuestionBubble({ text, onLayout }: { text: string } & Pick<ViewProps, 'onLayout'>) {
  return (
    <View style={useStyles().question} onLayout={onLayout}>
      <Text color="onPrimary">{text}</Text>
    </View>
  )
}

function Vets({ vets }: { vets: NearbyVet[] }) {
  const navigation = useAppNavigation()
  const { point } = useWhereabouts()
  return (
    <RowGroup>
      {vets.map((vet) => (
        <ListRow
          key={vet.id}
          icon={Stethoscope}
          title={vet.name}
          subtitle={[formatDistance(metresBetween(point, vet)), vet.address]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('PlaceDetail', { placeId: vet.id })}
        />
      ))}
    </RowGroup>
  )
}

/** The guide starts each of its paragraphs with a heading on a line of its own. */
function GuideParagraph({ paragraph }: { paragraph: string }) {
  const [heading, ...rest] = paragraph.split('\n')
  if (rest.length === 0) return <Text selectable>{paragraph}</Text>
  return (
    <View>
      <Text bold>{heading}</Text>
      <Text selectable>{rest.join('\n')}</Text>
    </View>
  )
}

export function AnswerCard({
  source,
  text,
  vets,
}: Pick<AssistantMessage, 'source' | 'text' | 'vets'>) {
  const styles = useStyles()
  const isUrgent = source === 'emergency'
  return (
    <Card style={isUrgent && styles.urgent}>
      <Stack>
        {isUrgent && (
          <Row>
            <Icon icon={Siren} color="danger" size={24} />
            <Text variant="subsection" color="danger">
              {EMERGENCY_OPENING}
            </Text>
          </Row>
        )}
        {vets.length > 0 && <Vets vets={vets} />}
        {source === 'guide' ? (
          text
            .split('\n\n')
            .map((paragraph) => <GuideParagraph key={paragraph} paragraph={paragraph} />)
        ) : (
          <Text selectable>{isUrgent ? text.replace(`${EMERGENCY_OPENING}. `, '') : text}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {ASSISTANT_DISCLAIMER}
        </Text>
      </Stack>
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.primary,
  },
  urgent: { borderWidth: 2, borderColor: colors.danger },
}))
