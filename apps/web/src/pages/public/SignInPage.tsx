import { useMutation } from '@tanstack/react-query'
import { Link } from 'react-router'
import { signInInput, type Answer } from '@romp/shared'
import { PublicPage } from '../../components/layout/PublicPage'
import { Button } from '../../components/ui/Button'
import { Field } from '../../components/ui/Field'
import { Form, Submit } from '../../components/ui/Form'
import { useRoute } from '../../hooks/use-route'
import { ApiError, request } from '../../services/http'
import { useSession } from '../../services/session'

/** The server refuses a non-admin anyway. This only says so sooner. */
async function enter({ token, user }: Answer<'signIn'>) {
  if (!user.isAdmin) {
    await request('signOut', { token })
    throw new ApiError('This account is not an admin.')
  }
  const { id, displayName, avatarUrl } = user
  useSession.setState({ current: { token, admin: { id, displayName, avatarUrl } } })
}

export function SignInPage() {
  const sampleAdmin = useRoute('getServerInfo', {}).data?.demo?.accounts.find((one) => one.isAdmin)
  return (
    <PublicPage title="Admin console" about="Sign in with an admin’s account.">
      {sampleAdmin && <SampleSignIn id={sampleAdmin.id} name={sampleAdmin.displayName} />}
      <div className="card">
        <Form schema={signInInput} onSubmit={(body) => request('signIn', { body }).then(enter)}>
          <Field name="email" label="E-mail address" type="email" autoComplete="username" />
          <Field name="password" label="Password" type="password" autoComplete="current-password" />
          <Submit label="Sign in" tone={sampleAdmin ? 'outline' : 'primary'} />
        </Form>
      </div>
      <Link to="/claim" className="link mt-4">
        Run a clinic or shop? Claim your listing
      </Link>
    </PublicPage>
  )
}

function SampleSignIn({ id, name }: { id: string; name: string }) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => request('signInAsSample', { params: { id } }).then(enter),
  })
  return (
    <div className="card mb-4 flex flex-wrap items-center justify-between gap-3">
      <p>This demo has a sample admin.</p>
      <Button tone="primary" disabled={isPending} onClick={() => mutate()}>
        Continue as {name}
      </Button>
      {error && (
        <p role="alert" className="w-full text-danger">
          {error.message}
        </p>
      )}
    </div>
  )
}
