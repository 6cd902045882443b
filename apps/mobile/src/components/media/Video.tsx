import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { Text } from '@/components/ui'
import { mediaUrl } from '@/services/media-url'
import { space, themedStyles } from '@/theme'

interface Props {
  url: string
  paused?: boolean
  controls?: boolean
  onReady?: () => void
  onEnd?: () => void
}

/** Plays from the moment it is mounted, filling its parent. */
export function Video({ url, paused, controls = false, onReady, onEnd }: Props) {
  const styles = useStyles()
  const player = useVideoPlayer(mediaUrl(url))
  const [phase, setPhase] = useState<'loading' | 'ready' | 'failed'>('loading')
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') setPhase('failed')
    if (status !== 'readyToPlay') return
    setPhase('ready')
    onReady?.()
  })
  useEventListener(player, 'playToEnd', () => onEnd?.())
  useEffect(() => {
    if (paused) player.pause()
    else player.play()
  }, [player, paused])

  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      {phase === 'failed' ? (
        <Text role="alert" center color="onStage" style={styles.words}>
          This video cannot be played right now.
        </Text>
      ) : (
        <VideoView
          player={player}
          playsInline
          contentFit="contain"
          nativeControls={controls}
          // Android's default surface ignores the clipping and movement of the views around it.
          surfaceType="textureView"
          style={styles.video}
        />
      )}
      {phase === 'loading' && (
        <ActivityIndicator aria-label="Loading video" style={StyleSheet.absoluteFill} />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  stage: { justifyContent: 'center', backgroundColor: colors.stage },
  video: { width: '100%', height: '100%' },
  words: { padding: space.lg },
}))
