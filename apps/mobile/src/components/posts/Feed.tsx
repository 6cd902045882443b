import { useFocusEffect, useScrollToTop } from '@react-navigation/native'
import { withAds, type FeedEntry, type Post } from '@romp/shared'
import type { FlashListRef } from '@shopify/flash-list'
import PawPrint from 'lucide-react-native/icons/paw-print'
import Plus from 'lucide-react-native/icons/plus'
import { useCallback, useEffect, useMemo, useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { NearbyParks } from '@/components/map/NearbyParks'
import { StoriesBar } from '@/components/stories/StoriesBar'
import { Button, EmptyState, PagedList, Row, Skeleton, Stack } from '@/components/ui'
import { invalidate, keyOf } from '@/hooks/api'
import { useMe } from '@/hooks/api/account'
import { postWrites, useFeed } from '@/hooks/api/posts'
import { useAppNavigation } from '@/navigation'
import { queryClient } from '@/services/query-client'
import { space } from '@/theme'
import { AdCard } from './AdCard'
import { PostCard } from './PostCard'
import { RefreshButton } from './RefreshButton'
import { UnsentPosts } from './UnsentPosts'

type Entry = FeedEntry<Post>

const ON_HOME = ['getFeed', 'listStories'] as const

const refresh = () => invalidate(...ON_HOME)

/** Home stays mounted under every other screen, so it catches up when it comes back into view. */
function refreshIfStale() {
  for (const name of ON_HOME) {
    const filter = { queryKey: keyOf(name), stale: true, type: 'active' } as const
    void queryClient.refetchQueries(filter, { cancelRefetch: false })
  }
}

const keyOfEntry = (entry: Entry) => (entry.kind === 'ad' ? `ad-${entry.adNo}` : entry.post.id)

const renderEntry = ({ item }: { item: Entry }) => (
  <View style={styles.entry}>
    {item.kind === 'ad' ? <AdCard adNo={item.adNo} /> : <PostCard post={item.post} />}
  </View>
)

export function Feed() {
  const navigation = useAppNavigation()
  const feed = useFeed()
  const { isPremium } = useMe()
  const items = useMemo(() => feed.items && withAds(feed.items, isPremium), [feed.items, isPremium])
  const list = useRef<FlashListRef<Entry>>(null)
  useScrollToTop(list)
  useFocusEffect(useCallback(() => refreshIfStale(), []))

  const newestUnsent = postWrites.useUnsent().at(-1)?.id
  useEffect(() => {
    if (newestUnsent) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [newestUnsent])

  const header = (
    <Stack gap="lg" padding="lg">
      <NearbyParks />
      <Row>
        <Button
          label="Post a visit"
          icon={Plus}
          style={styles.grow}
          onPress={() => navigation.navigate('Compose')}
        />
        <RefreshButton busy={feed.isRefetching} onPress={() => void refresh()} />
      </Row>
      <StoriesBar />
      <UnsentPosts />
    </Stack>
  )
  const empty = (
    <EmptyState
      icon={PawPrint}
      title="Follow dogs or post a visit"
      help="Their days and yours will show here."
      action={{
        label: 'Find dogs to follow',
        variant: 'tinted',
        onPress: () => navigation.navigate('Search'),
      }}
    />
  )
  return (
    <PagedList
      ref={list}
      query={{ ...feed, items, refetch: refresh }}
      keyExtractor={keyOfEntry}
      getItemType={({ kind }) => kind}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      empty={empty}
      skeleton={
        <View role="progressbar" aria-label="Loading" style={styles.entry}>
          <Skeleton height={320} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  grow: { flex: 1 },
})
