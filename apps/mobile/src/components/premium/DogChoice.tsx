import type { Dog } from '@romp/shared'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/ui'
import { space } from '@/theme'

interface Props {
  dogs: Dog[]
  value: string | undefined
  onChange: (dogId: string | undefined) => void
  /** The label of a last chip that chooses no dog. */
  none?: string
}

/** One line of chips, which scrolls when there are many dogs. */
export function DogChoice({ dogs, value, onChange, none }: Props) {
  const choices = [...dogs, ...(none ? [{ id: undefined, name: none }] : [])]
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Dog"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {choices.map(({ id, name }) => (
        <Chip
          key={id ?? 'none'}
          role="radio"
          label={name}
          style={styles.chip}
          selected={id === value}
          onPress={() => onChange(id)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm },
  chip: { maxWidth: 200 },
})
