import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { View } from 'react-native'
import { Row } from '@/components/ui'
import { radius, themedStyles } from '@/theme'

const TICK_MS = 50

interface Props {
  count: number
  index: number
  durationMs: number
  running: boolean
  onDone?: () => void
}

/** A bar for each of a dog's stories. Key it by the story, since it keeps that one's time. */
export function StoryProgress({ count, index, durationMs, running, onDone }: Props) {
  const styles = useStyles()
  const elapsed = useRef(0)
  const [share, setShare] = useState(0)
  const finish = useEffectEvent(() => onDone?.())

  // Not an animation, which reduced motion would end at once, and the story with it.
  useEffect(() => {
    if (!running) return
    const startedAt = Date.now() - elapsed.current
    const timer = setInterval(() => {
      elapsed.current = Date.now() - startedAt
      setShare(Math.min(1, elapsed.current / durationMs))
      if (elapsed.current < durationMs) return
      clearInterval(timer)
      finish()
    }, TICK_MS)
    return () => clearInterval(timer)
  }, [running, durationMs])

  const filled = (at: number) => (at === index ? share : Number(at < index))
  return (
    <Row gap="xs" accessible role="img" aria-label={`Story ${index + 1} of ${count}`}>
      {Array.from({ length: count }, (_, at) => (
        <View key={at} style={styles.track}>
          <View style={[styles.fill, { width: `${filled(at) * 100}%` }]} />
        </View>
      ))}
    </Row>
  )
}

const useStyles = themedStyles((colors) => ({
  track: {
    flex: 1,
    height: 3,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.inputEdge,
  },
  fill: { flex: 1, backgroundColor: colors.onStage },
}))
