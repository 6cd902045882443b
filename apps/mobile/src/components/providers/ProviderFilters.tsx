import {
  SERVICE_TERMS,
  SERVICES_OF_KIND,
  type BookingService,
  type ProviderKind,
} from '@romp/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { Button, Row, Segmented, showMenu, Stack } from '@/components/ui'
import { formatDistance } from '@/lib/format'

export interface ProviderSearch {
  kind?: ProviderKind
  service?: BookingService
  maxKm?: number
}

const KINDS = [
  { value: 'all', label: 'All' },
  { value: 'sitter', label: 'Sitters' },
  { value: 'trainer', label: 'Trainers' },
] as const

/** Round in miles, and near enough to round in kilometres. */
const DISTANCES_KM = [1.61, 4.83, 8.05, 16.1]

const serviceLabel = (service?: BookingService) =>
  service ? SERVICE_TERMS[service].label : 'Any service'
const distanceLabel = (km?: number) => (km ? `Within ${formatDistance(km * 1000)}` : 'Any distance')

interface MenuProps<Value> {
  title: string
  value: Value | undefined
  options: Value[]
  labelOf: (value?: Value) => string
  onChange: (value?: Value) => void
}

function FilterMenu<Value>({ title, value, options, labelOf, onChange }: MenuProps<Value>) {
  const actions = [undefined, ...options].map((option) => ({
    label: labelOf(option),
    onPress: () => onChange(option),
  }))
  return (
    <Button
      compact
      variant={value === undefined ? 'outline' : 'tinted'}
      icon={ChevronDown}
      label={labelOf(value)}
      onPress={() => showMenu(title, actions)}
    />
  )
}

interface Props {
  value: ProviderSearch
  onChange: (search: ProviderSearch) => void
}

export function ProviderFilters({ value, onChange }: Props) {
  const { kind, service, maxKm } = value
  return (
    <Stack gap="sm">
      <Segmented
        label="Type"
        options={KINDS}
        value={kind ?? 'all'}
        onChange={(chosen) => onChange({ kind: chosen === 'all' ? undefined : chosen, maxKm })}
      />
      <Row wrap>
        <FilterMenu
          title="Service"
          value={service}
          options={kind ? SERVICES_OF_KIND[kind] : Object.values(SERVICES_OF_KIND).flat()}
          labelOf={serviceLabel}
          onChange={(service) => onChange({ ...value, service })}
        />
        <FilterMenu
          title="Distance"
          value={maxKm}
          options={DISTANCES_KM}
          labelOf={distanceLabel}
          onChange={(maxKm) => onChange({ ...value, maxKm })}
        />
      </Row>
    </Stack>
  )
}
