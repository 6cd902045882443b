import type { ProviderApplication, VerificationStatus } from '@romp/shared'
import { Badge, Button, Card, Row, Stack, Text, type BadgeProps } from '@/components/ui'
import { useAppNavigation } from '@/navigation'

const STATUS: Record<VerificationStatus, BadgeProps & { help: string }> = {
  draft: {
    label: 'Not verified',
    help: 'Add your documents to apply. Until then, owners cannot find or book you.',
  },
  pending: {
    label: 'In review',
    tone: 'warning',
    help: 'We are checking your documents. Owners can book you once you are verified.',
  },
  verified: { label: 'Verified', tone: 'success', help: 'Owners near you can find and book you.' },
  rejected: {
    label: 'Not approved',
    tone: 'danger',
    help: 'Fix this and save your profile to apply again.',
  },
}

export function VerificationCard({ profile }: { profile: ProviderApplication }) {
  const navigation = useAppNavigation()
  const { help, ...badge } = STATUS[profile.verification]
  return (
    <Card>
      <Stack gap="sm">
        <Row justify="space-between" wrap>
          <Badge {...badge} />
          <Button
            compact
            variant="outline"
            label="Edit profile"
            onPress={() => navigation.navigate('ProviderEditor')}
          />
        </Row>
        {!!profile.rejectionReason && <Text>{profile.rejectionReason}</Text>}
        <Text variant="small" color="textSecondary">
          {help}
        </Text>
      </Stack>
    </Card>
  )
}
