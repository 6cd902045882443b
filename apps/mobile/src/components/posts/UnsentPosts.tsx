import { VISIT_LABEL } from '@romp/shared'
import { StyleSheet } from 'react-native'
import { PickedPicture } from '@/components/media'
import { Card, Row, Stack, Text } from '@/components/ui'
import { postWrites } from '@/hooks/api/posts'
import { useAppNavigation } from '@/navigation'
import { radius } from '@/theme'
import { UnsentStatus } from './UnsentStatus'

/** Your posts that have not gone up yet, newest first. */
export function UnsentPosts() {
  const navigation = useAppNavigation()
  return [...postWrites.useUnsent()].reverse().map((write) => {
    const { caption, media, park, visitStatus } = write.payload
    const [first] = media
    return (
      <Card key={write.id} testID="unsent-post">
        <Row gap="md">
          {first && <PickedPicture file={first} style={styles.picture} />}
          <Stack grow gap="none">
            <Text bold numberOfLines={2}>
              {park && visitStatus ? `${VISIT_LABEL[visitStatus]} · ${park.name}` : 'Your post'}
            </Text>
            {!!caption && (
              <Text variant="small" numberOfLines={2}>
                {caption}
              </Text>
            )}
          </Stack>
        </Row>
        <UnsentStatus
          write={write}
          kind="post"
          onEdit={() => navigation.navigate('Compose', { draftId: write.id })}
        />
      </Card>
    )
  })
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56, borderRadius: radius.md } })
