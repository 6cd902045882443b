import { MAX_ACCOUNT_SEARCH_LENGTH, suspensionInput, type ManagedAccount } from '@romp/shared'
import { AccountBadges } from '../../components/accounts/AccountBadges'
import { ResetLink } from '../../components/accounts/ResetLink'
import { LiftSuspension, SUSPENSION_EFFECT } from '../../components/accounts/Suspension'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Field } from '../../components/ui/Field'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { SearchBox, useSearch } from '../../components/ui/SearchBox'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  { status: 'active', label: 'Active', empty: 'No active account matches. Check the other tab.' },
  { status: 'suspended', label: 'Suspended', empty: 'No suspended account matches.' },
] as const

export function AccountsPage() {
  const q = useSearch()
  return (
    <Page
      title="Accounts"
      about="E-mail addresses are never shown, but a whole one finds its account."
    >
      <SearchBox label="Name or e-mail address" maxLength={MAX_ACCOUNT_SEARCH_LENGTH} />
      <Queue tabs={TABS} load={(query) => request('listAccounts', { query: { ...query, q } })}>
        {(account) => (
          <ItemCard
            person={account}
            title={account.displayName}
            subtitle={`Joined ${formatTime(account.createdAt)}`}
            badges={<AccountBadges account={account} />}
            actions={
              account.suspendedAt ? (
                <LiftSuspension account={account} />
              ) : (
                <Actions account={account} />
              )
            }
          />
        )}
      </Queue>
    </Page>
  )
}

function Actions({ account }: { account: ManagedAccount }) {
  return (
    <>
      <ActionDialog
        label="Make reset link"
        title={`Password reset for ${account.displayName}`}
        description="Whoever has the link can set the password, once. Send it only to an e-mail address that finds this account."
        schema={NO_FIELDS}
        act={() => request('makeResetLink', { params: account })}
        done={(link) => <ResetLink {...link} />}
      />
      {!account.isAdmin && (
        <ActionDialog
          label="Suspend"
          tone="danger"
          title={`Suspend ${account.displayName}?`}
          description={SUSPENSION_EFFECT}
          schema={suspensionInput}
          act={(body) => request('suspendAccount', { params: account, body })}
          done={`${account.displayName} is suspended`}
        >
          <Field name="reason" label="Reason" help="Only admins read this." rows={2} />
        </ActionDialog>
      )}
    </>
  )
}
