import { clamp } from '@romp/shared'
import { useRef, useState } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'

export interface HourInputProps {
  hour: number
  /** The hour in words. */
  text: string
  onChange: (hour: number) => void
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** An unseen slider of the day's hours, which lies over the bars that show them. */
export function HourInput({ hour, text, onChange }: HourInputProps) {
  const [width, setWidth] = useState(1)
  const choose = (next: number) => onChange(clamp(next, 0, 23))
  // Android measures a moving finger from whichever view it is over, so the edge is noted once.
  const edge = useRef(0)
  const slide = ({ nativeEvent }: GestureResponderEvent) =>
    choose(Math.floor(((nativeEvent.pageX - edge.current) / width) * 24))
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Hour"
      aria-valuetext={text}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        choose(hour + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(touch) => {
        edge.current = touch.nativeEvent.pageX - touch.nativeEvent.locationX
        slide(touch)
      }}
      onResponderMove={slide}
      style={StyleSheet.absoluteFill}
    />
  )
}
