import DateTimePicker from '@react-native-community/datetimepicker'
import { format, parse } from 'date-fns'
import X from 'lucide-react-native/icons/x'
import { memo, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { formatDate, formatTime } from '@/lib/format'
import { serverNow } from '@/services/clock'
import { Button } from './Button'
import { useInputStyles } from './Field'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import type { MomentProps } from './moment'
import { Sheet } from './Sheet'
import { Text } from './Text'
import { Touchable } from './Touchable'

const MODES = {
  date: { pattern: 'yyyy-MM-dd', show: formatDate, prompt: 'Choose a date' },
  time: { pattern: 'HH:mm', show: formatTime, prompt: 'Choose a time' },
}

/** The library reopens its dialog at the first date whenever a callback changes. */
const AndroidDialog = memo(DateTimePicker, () => true)

export function MomentInput({
  mode,
  label,
  error,
  value,
  onChange,
  min,
  max,
  optional,
}: MomentProps) {
  const look = useInputStyles()
  const [draft, setDraft] = useState<Date>()
  const { pattern, show, prompt } = MODES[mode]
  const read = (text?: string | null) => (text ? parse(text, pattern, serverNow()) : undefined)
  const chosen = read(value)
  const words = chosen ? show(chosen) : prompt
  const limits = { mode, minimumDate: read(min), maximumDate: read(max) }

  function open() {
    Keyboard.dismiss()
    setDraft(chosen ?? read(min) ?? new Date(serverNow()))
  }
  const close = () => setDraft(undefined)
  function keep(date: Date) {
    close()
    onChange(format(date, pattern))
  }

  return (
    <Row gap="none">
      <Touchable
        wide
        aria-label={`${label}: ${words}`}
        onPress={open}
        style={[look.box, !!error && look.invalid, { flex: 1 }]}
      >
        <Text color={chosen ? 'text' : 'textSecondary'}>{words}</Text>
      </Touchable>
      {optional && chosen && (
        <IconButton icon={X} label={`Clear ${label}`} onPress={() => onChange(null)} />
      )}
      {/* Android's picker is a dialog of its own, while iOS's is a view that needs a sheet. */}
      {draft && Platform.OS === 'android' && (
        <AndroidDialog
          {...limits}
          value={draft}
          onValueChange={(_, date) => keep(date)}
          onDismiss={close}
        />
      )}
      {draft && Platform.OS === 'ios' && (
        <Sheet
          visible
          title={label}
          onClose={close}
          footer={<Button label="Done" onPress={() => keep(draft)} />}
        >
          <DateTimePicker
            {...limits}
            display="spinner"
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </Row>
  )
}
