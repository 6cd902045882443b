import type { MediaItem } from '@romp/shared'
import type { ImageProps } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { Picture } from '@/components/ui'
import { themedStyles } from '@/theme'
import { VideoMark } from './VideoMark'

interface Props extends Pick<ImageProps, 'contentFit'> {
  item: MediaItem
  small?: boolean
}

/** A photo, or a video's frame, filling its parent. The control around it carries the label. */
export function MediaStill({ item, small, contentFit = 'cover' }: Props) {
  const styles = useStyles()
  const isVideo = item.type === 'video'
  const url = isVideo || small ? item.thumbUrl : item.url
  return (
    <View style={[StyleSheet.absoluteFill, isVideo ? styles.stage : styles.tint]}>
      {!!url && <Picture url={url} alt="" contentFit={contentFit} style={styles.picture} />}
      {isVideo && <VideoMark size={small ? 16 : 28} />}
    </View>
  )
}

/** The shape to show an item in: its own, but neither a tower nor a strip. */
export const frameRatioOf = ({ width, height }: MediaItem) =>
  Math.min(16 / 9, Math.max(4 / 5, width / height))

const useStyles = themedStyles((colors) => ({
  stage: { backgroundColor: colors.stage },
  tint: { backgroundColor: colors.tint },
  // A browser would drag the image itself, in place of turning the page.
  picture: { flex: 1, backgroundColor: 'transparent', pointerEvents: 'none' },
}))
