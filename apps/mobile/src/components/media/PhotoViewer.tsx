import X from 'lucide-react-native/icons/x'
import { IconButton, Picture } from '@/components/ui'
import { space, themedStyles } from '@/theme'
import { Pager } from './Pager'
import { Stage } from './Stage'

interface Props {
  urls: string[]
  /** The photo to open at. The viewer is closed while this is null. */
  index: number | null
  onClose: () => void
}

/** Photos on the whole screen. */
export function PhotoViewer({ urls, index, onClose }: Props) {
  const styles = useStyles()
  if (index === null) return null
  return (
    <Stage label="Photo" onClose={onClose}>
      <Pager
        items={urls}
        startAt={index}
        style={styles.whole}
        renderItem={(url, page) => (
          <Picture
            url={url}
            alt={`Photo ${page.index + 1} of ${urls.length}`}
            contentFit="contain"
            draggable={false}
            style={styles.whole}
          />
        )}
      />
      <IconButton icon={X} label="Close" color="onStage" style={styles.close} onPress={onClose} />
    </Stage>
  )
}

const useStyles = themedStyles((colors) => ({
  whole: { flex: 1, backgroundColor: colors.stage },
  close: { position: 'absolute', top: space.sm, right: space.sm, backgroundColor: colors.scrim },
}))
