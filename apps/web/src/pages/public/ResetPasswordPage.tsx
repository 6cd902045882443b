import { useQuery } from '@tanstack/react-query'
import { CircleCheck } from 'lucide-react'
import { useState } from 'react'
import { useLocation } from 'react-router'
import { resetInput } from '@romp/shared'
import { PublicPage } from '../../components/layout/PublicPage'
import { Field } from '../../components/ui/Field'
import { Form, Submit } from '../../components/ui/Form'
import { Notice } from '../../components/ui/Notice'
import { QueryView } from '../../components/ui/QueryView'
import { request } from '../../services/http'

export function ResetPasswordPage() {
  const token = useLocation().hash.slice(1)
  const [spentToken, setSpentToken] = useState<string>()
  const link = useQuery({
    queryKey: ['reset link', token],
    queryFn: () => request('checkResetLink', { body: { token } }),
    staleTime: 'static',
    refetchInterval: false,
  })

  async function save({ password }: { password: string }) {
    await request('resetPassword', { body: { token, password } })
    setSpentToken(token)
  }

  return (
    <PublicPage title="Choose a new password" about="Every device is signed out when you save it.">
      <div className="card">
        {spentToken === token ? (
          <Notice icon={CircleCheck} title="Password saved" help="Sign in to the app with it.">
            <a href="/app" className="link">
              Open the app
            </a>
          </Notice>
        ) : (
          <QueryView query={link} failure="This link does not work">
            {({ displayName }) => (
              <Form schema={resetInput} onSubmit={save}>
                <Field
                  name="password"
                  label={`New password for ${displayName}`}
                  type="password"
                  autoComplete="new-password"
                  help="At least 8 characters."
                />
                <Submit label="Save password" />
              </Form>
            )}
          </QueryView>
        )}
      </div>
    </PublicPage>
  )
}
