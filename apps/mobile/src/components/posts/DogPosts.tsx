import Images from 'lucide-react-native/icons/images'
import { DogStories } from '@/components/stories/DogStories'
import { Button, EmptyState, QueryView, Section, Skeleton } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { useDogPosts } from '@/hooks/api/posts'
import { useAppNavigation } from '@/navigation'
import { PostGrid } from './PostGrid'

/** The stories and the grid on a dog's profile. */
export function DogPosts({ dogId }: { dogId: string }) {
  const navigation = useAppNavigation()
  const posts = useDogPosts(dogId)
  const isMine = !!useMyDogs().data?.items.some(({ id }) => id === dogId)
  const compose = () => navigation.navigate('Compose', { dogId })
  return (
    <>
      <DogStories dogId={dogId} isMine={isMine} />
      <Section title="Posts">
        <QueryView
          query={{ ...posts, data: posts.items }}
          skeleton={<Skeleton height={116} />}
          isEmpty={(items) => items.length === 0}
          empty={
            <EmptyState
              icon={Images}
              title="No posts yet"
              help={isMine ? 'Share a photo from your next walk.' : 'Follow to see the first one.'}
              action={
                isMine ? { label: 'Post a visit', variant: 'tinted', onPress: compose } : undefined
              }
            />
          }
        >
          {(items) => <PostGrid posts={items} />}
        </QueryView>
        {posts.hasNextPage && (
          <Button
            variant="ghost"
            label={posts.isFetchNextPageError ? 'The rest did not load. Retry' : 'Show more'}
            busy={posts.isFetchingNextPage}
            onPress={() => void posts.fetchNextPage()}
          />
        )}
      </Section>
    </>
  )
}
