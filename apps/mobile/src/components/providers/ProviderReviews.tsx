import { SERVICE_TERMS } from '@romp/shared'
import { Avatar, Button, Card, QueryView, Row, Section, Stack, Text } from '@/components/ui'
import { usePages } from '@/hooks/api'
import { formatDate } from '@/lib/format'
import { Stars } from './Rating'

export function ProviderReviews({ userId }: { userId: string }) {
  const reviews = usePages('listProviderReviews', { params: { userId }, query: {} })
  return (
    <Section title="Reviews">
      <QueryView
        query={{ ...reviews, data: reviews.items }}
        isEmpty={(items) => items.length === 0}
        empty={<Text color="textSecondary">Owners can leave a review after a booking.</Text>}
      >
        {(items) =>
          items.map(({ bookingId, author, service, stars, text, createdAt }) => (
            <Card key={bookingId}>
              <Stack gap="sm">
                <Row>
                  <Avatar name={author.displayName} url={author.avatarUrl} size={32} />
                  <Stack grow gap="none">
                    <Text variant="small" bold numberOfLines={1}>
                      {author.displayName}
                    </Text>
                    <Text variant="caption" color="textSecondary">
                      {SERVICE_TERMS[service].label} · {formatDate(createdAt)}
                    </Text>
                  </Stack>
                  <Stars stars={stars} />
                </Row>
                {!!text && <Text>{text}</Text>}
              </Stack>
            </Card>
          ))
        }
      </QueryView>
      {reviews.hasNextPage && (
        <Button
          variant="ghost"
          label="More reviews"
          busy={reviews.isFetchingNextPage}
          onPress={() => void reviews.fetchNextPage()}
        />
      )}
    </Section>
  )
}
