import type { ServerInfo } from '@romp/shared'
import { Avatar, Badge, ListRow, RowGroup, Section, Text } from '@/components/ui'
import { useSignIn } from '@/hooks/api/sign-in'

export function SampleAccounts({ demo }: { demo: NonNullable<ServerInfo['demo']> }) {
  const { signInAsSample } = useSignIn()
  return (
    <Section title="Try a sample account" action={<Badge label="Demo" tone="warning" />}>
      <Text variant="small" color="textSecondary">
        The people and dogs in this demo of {demo.town} are made up. Open a second tab to be two of
        them at once.
      </Text>
      <RowGroup>
        {demo.accounts.map(({ id, displayName, avatarUrl, about }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} url={avatarUrl} />}
            title={displayName}
            subtitle={about}
            disabled={signInAsSample.isPending}
            onPress={() => signInAsSample.mutate({ params: { id } })}
          />
        ))}
      </RowGroup>
    </Section>
  )
}
