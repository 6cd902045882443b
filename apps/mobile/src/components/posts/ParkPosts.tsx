import { thumbUrlOf } from '@romp/shared'
import { Avatar, ListRow, Notice, RowGroup, Section } from '@/components/ui'
import { useParkPosts } from '@/hooks/api/posts'
import { useNow } from '@/hooks/use-now'
import { useAppNavigation } from '@/navigation'
import { PostGrid } from './PostGrid'
import { nameOf, whenOf } from './words'

/** Who is planning to come to a park, and the photos of its visits. Without any, it is nothing. */
export function ParkPosts({ placeId }: { placeId: string }) {
  const navigation = useAppNavigation()
  const now = useNow()
  const { data, isError, refetch } = useParkPosts(placeId)
  if (!data) {
    const retry = { label: 'Retry', onPress: () => void refetch() }
    return isError && <Notice tone="warning" text="Photos and plans did not load." action={retry} />
  }
  return (
    <>
      {data.plans.length > 0 && (
        <Section title="Planning to come">
          <RowGroup>
            {data.plans.map((post) => {
              const picture = post.dog ? post.dog.photoUrl : post.author.avatarUrl
              return (
                <ListRow
                  key={post.id}
                  leading={
                    <Avatar
                      name={nameOf(post)}
                      dog={!!post.dog}
                      url={picture && thumbUrlOf(picture)}
                    />
                  }
                  title={nameOf(post)}
                  subtitle={[whenOf(post, now), post.caption].filter(Boolean).join(' · ')}
                  onPress={() => navigation.navigate('PostDetail', { postId: post.id })}
                />
              )
            })}
          </RowGroup>
        </Section>
      )}
      {data.visits.length > 0 && (
        <Section title="Photos from visits">
          <PostGrid posts={data.visits} />
        </Section>
      )}
    </>
  )
}
