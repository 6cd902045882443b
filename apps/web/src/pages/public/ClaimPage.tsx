import { SearchX } from 'lucide-react'
import { useState } from 'react'
import { v4 as newId } from 'uuid'
import { claimInput, MAX_SEARCH_LENGTH, PRODUCT_NAME, type Listing } from '@romp/shared'
import { PublicPage } from '../../components/layout/PublicPage'
import { ActionDialog } from '../../components/ui/ActionDialog'
import { Badge } from '../../components/ui/Badge'
import { Field } from '../../components/ui/Field'
import { ItemCard } from '../../components/ui/ItemCard'
import { Notice } from '../../components/ui/Notice'
import { QueryView } from '../../components/ui/QueryView'
import { SearchBox, useSearch } from '../../components/ui/SearchBox'
import { useRoute } from '../../hooks/use-route'
import { KIND_NAME, whereabouts } from '../../lib/format'
import { request } from '../../services/http'

export function ClaimPage() {
  const q = useSearch()
  return (
    <PublicPage
      title="Claim your listing"
      about={`Run a vet clinic or pet shop? Find it here. Once we have checked that it is yours, ${PRODUCT_NAME} shows it as claimed.`}
    >
      <SearchBox label="Name, address or city" maxLength={MAX_SEARCH_LENGTH} />
      {q && <Listings q={q} />}
    </PublicPage>
  )
}

function Listings({ q }: { q: string }) {
  return (
    <QueryView query={useRoute('searchListings', { query: { q } })}>
      {({ items }) => (
        <div className="flex flex-col gap-4">
          {items.map((listing) => (
            <ListingCard key={listing.id} listing={listing} />
          ))}
          {items.length === 0 && (
            <Notice
              icon={SearchX}
              title="No listing found"
              help="Try fewer words, or the street."
            />
          )}
        </div>
      )}
    </QueryView>
  )
}

function ListingCard({ listing }: { listing: Listing }) {
  const [clientId, setClientId] = useState(() => newId())
  return (
    <ItemCard
      title={listing.name}
      subtitle={[KIND_NAME[listing.kind], whereabouts(listing)].filter(Boolean).join(' · ')}
      badges={listing.claimed && <Badge tone="good">Claimed</Badge>}
      actions={
        !listing.claimed && (
          <ActionDialog
            label="Claim"
            title={`Claim ${listing.name}`}
            description="Only our admins see your details."
            schema={claimInput}
            act={async (input) => {
              await request('claimListing', { params: listing, body: { ...input, clientId } })
              setClientId(newId())
            }}
            done={() => (
              <p role="status">Thank you. We have your claim, and will contact you to check it.</p>
            )}
          >
            <Field name="contactName" label="Your name" autoComplete="name" />
            <Field name="email" label="Work e-mail address" type="email" autoComplete="email" />
            <Field name="phone" label="Phone" type="tel" autoComplete="tel" />
            <Field
              name="evidence"
              label="How can we check that it is yours?"
              help="Your role, and a website or licence number."
              rows={3}
            />
          </ActionDialog>
        )
      }
    />
  )
}
