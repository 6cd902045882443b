import type { ManagedAccount } from '@romp/shared'
import { request } from '../../services/http'
import { ActionDialog, NO_FIELDS } from '../ui/ActionDialog'

export const SUSPENSION_EFFECT =
  'They are signed out and hidden from everyone. Their future bookings are cancelled and their premium stops renewing, which lifting the suspension does not undo.'

export function LiftSuspension({ account }: { account: ManagedAccount }) {
  return (
    <ActionDialog
      label="Lift suspension"
      title={`Lift the suspension of ${account.displayName}?`}
      description="They can sign in again, and their profile and posts come back."
      schema={NO_FIELDS}
      act={() => request('reinstateAccount', { params: account })}
      done="Suspension lifted"
    />
  )
}
