import { Link } from 'react-router'
import type { Claim } from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { Badge } from '../../components/ui/Badge'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatTime, KIND_NAME, whereabouts } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  { status: 'pending', label: 'Waiting', empty: 'Claims from clinics and shops appear here.' },
  { status: 'approved', label: 'Approved', empty: 'No claim has been approved yet.' },
  { status: 'rejected', label: 'Turned down', empty: 'No claim has been turned down.' },
] as const

export function ClaimsPage() {
  return (
    <Page
      title="Listing claims"
      about="Anyone can send one, so check with the business before you approve it."
    >
      <Queue tabs={TABS} load={(query) => request('listClaims', { query })}>
        {(claim) => <ClaimCard claim={claim} />}
      </Queue>
      <Link to="/claim" className="link mt-4">
        Open the public claim page
      </Link>
    </Page>
  )
}

function ClaimCard({ claim }: { claim: Claim }) {
  const { listing, status } = claim
  return (
    <ItemCard
      title={listing.name}
      subtitle={`${KIND_NAME[listing.kind]} · ${formatTime(claim.createdAt)}`}
      badges={
        listing.claimed && status !== 'approved' && <Badge tone="warning">Claimed by another</Badge>
      }
      facts={{
        Address: whereabouts(listing),
        From: claim.contactName,
        'E-mail': claim.email,
        Phone: claim.phone,
        'How to check': claim.evidence,
      }}
      actions={
        <>
          {!listing.claimed && (
            <ActionDialog
              label="Approve"
              tone="primary"
              title={`Approve the claim on ${listing.name}?`}
              description="The app then shows the listing as claimed. No e-mail is sent, so tell them yourself."
              schema={NO_FIELDS}
              act={() => request('approveClaim', { params: claim })}
              done="Claim approved"
            />
          )}
          {status !== 'rejected' && (
            <ActionDialog
              label={status === 'approved' ? 'Take back' : 'Turn down'}
              tone="danger"
              title={`Turn down the claim on ${listing.name}?`}
              description="The listing gets no mark from this claim. No e-mail is sent."
              schema={NO_FIELDS}
              act={() => request('rejectClaim', { params: claim })}
              done="Claim turned down"
            />
          )}
        </>
      }
    />
  )
}
