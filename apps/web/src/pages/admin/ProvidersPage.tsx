import { formatCents, rejectionInput, SERVICE_TERMS, type ProviderApplication } from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Field } from '../../components/ui/Field'
import { Files } from '../../components/ui/Files'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  {
    status: 'pending',
    label: 'Waiting',
    empty: 'Applications appear here once they have a document.',
  },
  { status: 'verified', label: 'Verified', empty: 'Nobody has been verified yet.' },
  { status: 'rejected', label: 'Turned down', empty: 'Nobody has been turned down.' },
  { status: 'draft', label: 'No documents', empty: 'Every profile has been sent in.' },
] as const

export function ProvidersPage() {
  return (
    <Page title="Providers" about="Only verified sitters and trainers can be found and booked.">
      <Queue tabs={TABS} load={(query) => request('listProviderApplications', { query })}>
        {(application) => <Application application={application} />}
      </Queue>
    </Page>
  )
}

const pricesOf = ({ services, rates, packages }: ProviderApplication) =>
  services.flatMap((service) =>
    service === 'package'
      ? packages.map((each) => `${each.sessions} sessions ${formatCents(each.priceCents)}`)
      : `${SERVICE_TERMS[service].label} ${formatCents(rates[service] ?? 0)}`,
  )

function Application({ application }: { application: ProviderApplication }) {
  const { user, kind, verification, verificationChangedAt, documents } = application
  const name = user.displayName
  return (
    <ItemCard
      person={user}
      title={name}
      subtitle={`${kind === 'sitter' ? 'Sitter' : 'Trainer'} · ${formatTime(verificationChangedAt)}`}
      facts={{
        Offers: `${pricesOf(application).join(' · ')}, within ${application.radiusKm} km`,
        Specialties: application.specialties.join(', '),
        About: application.about,
        'Turned down': application.rejectionReason,
        Documents: documents.length > 0 ? <Files urls={documents} label="Document" /> : 'None',
      }}
      actions={
        <>
          {verification !== 'verified' && (
            <ActionDialog
              label="Verify"
              tone="primary"
              title={`Verify ${name}?`}
              description="Owners nearby can then find and book them."
              schema={NO_FIELDS}
              act={() => request('verifyProvider', { params: application })}
              done={`${name} is verified`}
            />
          )}
          {verification !== 'rejected' && (
            <ActionDialog
              label={verification === 'verified' ? 'Take back' : 'Turn down'}
              tone="danger"
              title={`Turn down ${name}?`}
              description="They cannot be found or booked until they are verified."
              schema={rejectionInput}
              act={(body) => request('rejectProvider', { params: application, body })}
              done={`${name} has been told`}
            >
              <Field name="reason" label="What should they fix?" help="They read this." rows={3} />
            </ActionDialog>
          )}
        </>
      }
    />
  )
}
