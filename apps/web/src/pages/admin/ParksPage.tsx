import type { AddedPark } from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ActionDialog, NO_FIELDS } from '../../components/ui/ActionDialog'
import { ItemCard } from '../../components/ui/ItemCard'
import { Queue } from '../../components/ui/Queue'
import { formatCount, formatPoint, formatTime, whereabouts } from '../../lib/format'
import { request } from '../../services/http'

const TABS = [
  { status: 'new', label: 'New', empty: 'Parks that owners add in the app appear here.' },
  { status: 'kept', label: 'Kept', empty: 'No added park has been checked yet.' },
] as const

const yesOrNo = (fact: boolean | null) => fact !== null && (fact ? 'Yes' : 'No')

export function ParksPage() {
  return (
    <Page
      title="Added parks"
      about="These are on the map already. Remove any that is private, made up or a double."
    >
      <Queue tabs={TABS} load={(query) => request('listAddedParks', { query })}>
        {(park, status) => <Park park={park} isNew={status === 'new'} />}
      </Queue>
    </Page>
  )
}

function Park({ park, isNew }: { park: AddedPark; isNew: boolean }) {
  return (
    <ItemCard
      title={park.name}
      subtitle={`Added by ${park.addedBy?.displayName ?? 'a deleted account'} · ${formatTime(park.addedAt)}`}
      facts={{
        Town: whereabouts(park),
        Position: formatPoint(park),
        Fenced: yesOrNo(park.fenced),
        Water: yesOrNo(park.water),
        'Check-ins': formatCount(park.checkInCount),
      }}
      actions={
        <>
          {isNew && (
            <ActionDialog
              label="Keep"
              tone="primary"
              title={`Keep ${park.name}?`}
              description="It stays on the map. You can still remove it later."
              schema={NO_FIELDS}
              act={() => request('keepAddedPark', { params: park })}
              done="Park kept"
            />
          )}
          <ActionDialog
            label="Remove"
            tone="danger"
            title={`Remove ${park.name}?`}
            description="Its check-ins go with it. Posts from there stay, without the park. This cannot be undone."
            schema={NO_FIELDS}
            act={() => request('removeAddedPark', { params: park })}
            done="Park removed"
          />
        </>
      }
    />
  )
}
