import Star from 'lucide-react-native/icons/star'
import { Field, Icon, IconButton, Row, Text } from '@/components/ui'
import { plural } from '@/lib/format'

const STARS = [1, 2, 3, 4, 5]

export function Rating({ ratingAvg, reviewCount }: { ratingAvg: number; reviewCount: number }) {
  if (reviewCount === 0) {
    return (
      <Text variant="small" color="textSecondary">
        No reviews yet
      </Text>
    )
  }
  const average = ratingAvg.toFixed(1)
  const reviews = plural(reviewCount, 'review')
  return (
    <Row gap="xs" accessible role="img" aria-label={`${average} out of 5 stars, ${reviews}`}>
      <Icon icon={Star} size={14} color="amberDot" filled />
      <Text variant="small" bold>
        {average}
      </Text>
      <Text variant="small" color="textSecondary">
        ({reviews})
      </Text>
    </Row>
  )
}

export function Stars({ stars }: { stars: number }) {
  return (
    <Row gap="none" accessible role="img" aria-label={`${stars} out of 5 stars`}>
      {STARS.map((star) => (
        <Icon key={star} icon={Star} size={14} color="amberDot" filled={star <= stars} />
      ))}
    </Row>
  )
}

interface FieldProps {
  value: number
  onChange: (stars: number) => void
  error?: string
}

export function StarsField({ value, onChange, error }: FieldProps) {
  return (
    <Field label="Your rating" error={error}>
      <Row gap="none" role="radiogroup" aria-label="Your rating">
        {STARS.map((star) => (
          <IconButton
            key={star}
            role="radio"
            aria-checked={star === value}
            label={plural(star, 'star')}
            icon={Star}
            color="amberDot"
            filled={star <= value}
            onPress={() => onChange(star)}
          />
        ))}
      </Row>
    </Field>
  )
}
