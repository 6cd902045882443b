import { useIsFocused } from '@react-navigation/native'
import type { MediaItem } from '@romp/shared'
import { useState } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { plural } from '@/lib/format'
import { frameRatioOf, MediaStill } from './MediaStill'
import { Pager } from './Pager'
import { PhotoViewer } from './PhotoViewer'
import { Video } from './Video'

/** Photos open on the whole screen, and videos play where they are. */
export function MediaCarousel({ items }: { items: MediaItem[] }) {
  const focused = useIsFocused()
  const [playing, setPlaying] = useState<string>()
  const [opened, setOpened] = useState<number | null>(null)
  const photos = items.filter(({ type }) => type === 'photo').map(({ url }) => url)
  const [first] = items
  if (!first) return null

  function pageOf(item: MediaItem, { current }: { current: boolean }) {
    const isVideo = item.type === 'video'
    const open = () => (isVideo ? setPlaying(item.url) : setOpened(photos.indexOf(item.url)))
    if (item.url === playing && current) {
      return (
        <View style={styles.page}>
          <Video controls url={item.url} paused={!focused} />
        </View>
      )
    }
    return (
      <Pressable
        role="button"
        aria-label={isVideo ? `Play video, ${plural(item.durationS ?? 0, 'second')}` : 'Open photo'}
        aria-hidden={!current}
        tabIndex={current ? 0 : -1}
        style={styles.page}
        // Not `disabled`: a disabled button would swallow the rest of a drag that began on it.
        onPress={current ? open : undefined}
      >
        <MediaStill item={item} contentFit={isVideo ? 'contain' : 'cover'} />
      </Pressable>
    )
  }

  return (
    <>
      <Pager items={items} renderItem={pageOf} style={{ aspectRatio: frameRatioOf(first) }} />
      <PhotoViewer urls={photos} index={opened} onClose={() => setOpened(null)} />
    </>
  )
}

const styles = StyleSheet.create({ page: { flex: 1 } })
