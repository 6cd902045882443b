import { audience, AUDIENCE_WORDS, type Audience } from '@romp/shared'
import type { LucideIcon } from 'lucide-react-native'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Globe from 'lucide-react-native/icons/globe'
import Users from 'lucide-react-native/icons/users'
import { View } from 'react-native'
import { Field, Icon, ListRow, RowGroup } from '@/components/ui'

const QUESTION = 'Who can see you at the park?'

export const AUDIENCE_ICON: Record<Audience, LucideIcon> = {
  everyone: Globe,
  friends: Users,
  anonymous: EyeOff,
}

interface Props {
  value: Audience | null | undefined
  onChange: (value: Audience) => void
  error?: string
}

export function AudiencePicker({ value, onChange, error }: Props) {
  return (
    <Field
      label={QUESTION}
      help="Whichever you choose, a check-in counts toward how busy the park is."
      error={error}
    >
      <View role="radiogroup" aria-label={QUESTION}>
        <RowGroup>
          {audience.options.map((option) => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === value}
              icon={AUDIENCE_ICON[option]}
              title={AUDIENCE_WORDS[option].label}
              subtitle={AUDIENCE_WORDS[option].help}
              trailing={
                option === value ? (
                  <Icon icon={CircleCheck} color="link" size={22} />
                ) : (
                  <Icon icon={Circle} color="inputEdge" size={22} />
                )
              }
              onPress={() => onChange(option)}
            />
          ))}
        </RowGroup>
      </View>
    </Field>
  )
}
