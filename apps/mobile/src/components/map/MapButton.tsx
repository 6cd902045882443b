import type { ComponentProps } from 'react'
import { IconButton } from '@/components/ui'
import { themedStyles } from '@/theme'
import { floating } from './map-colors'

/** A round button that floats over a map. */
export function MapButton({ style, ...rest }: ComponentProps<typeof IconButton>) {
  return <IconButton variant="card" {...rest} style={[useStyles().button, style]} />
}

const useStyles = themedStyles((colors) => ({ button: floating(colors) }))
