import type { Post } from '@romp/shared'
import { StyleSheet, View } from 'react-native'
import { MediaStill } from '@/components/media/MediaStill'
import { Text, Touchable } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { radius, space, themedStyles } from '@/theme'
import { describePost } from './words'

const HALF_GAP = 2

/** Three to a row. A post without a picture shows its words. */
export function PostGrid({ posts }: { posts: Post[] }) {
  const styles = useStyles()
  const navigation = useAppNavigation()
  return (
    <View style={styles.grid}>
      {posts.map((post) => {
        const [first] = post.media
        return (
          <Touchable
            key={post.id}
            aria-label={first && describePost(post)}
            style={styles.cell}
            onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
          >
            <View style={[StyleSheet.absoluteFill, styles.tile]}>
              {first ? (
                <MediaStill small item={first} />
              ) : (
                <Text variant="caption" center numberOfLines={4} style={styles.words}>
                  {post.caption || (post.place?.name ?? 'A visit')}
                </Text>
              )}
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '33.33%', aspectRatio: 1 },
  tile: {
    margin: HALF_GAP,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  words: { marginHorizontal: space.sm },
}))
