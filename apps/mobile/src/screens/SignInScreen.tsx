import { PRODUCT_NAME } from '@romp/shared'
import { CredentialsForm } from '@/components/account/CredentialsForm'
import { SampleAccounts } from '@/components/account/SampleAccounts'
import { Welcome } from '@/components/shell/Welcome'
import { Notice, Screen, Section } from '@/components/ui'
import { useServerInfo } from '@/hooks/api/account'
import { useSession } from '@/store/session'

export function SignInScreen() {
  const demo = useServerInfo().data?.demo
  const expired = useSession((state) => state.expired)
  return (
    <Screen headless offline="Signing in needs a connection">
      <Welcome title={PRODUCT_NAME} help="Which parks are busy, and who is there." />
      {expired && <Notice text="You were signed out. Sign in again to carry on where you were." />}
      {demo ? (
        <>
          <SampleAccounts demo={demo} />
          <Section title="Or use your own">
            <CredentialsForm />
          </Section>
        </>
      ) : (
        <CredentialsForm />
      )}
    </Screen>
  )
}
