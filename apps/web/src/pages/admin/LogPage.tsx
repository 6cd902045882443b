import { ADMIN_ACTION_LABEL, formatCents, type Answer } from '@romp/shared'
import { Page } from '../../components/layout/Page'
import { ItemCard } from '../../components/ui/ItemCard'
import { PagedList } from '../../components/ui/PagedList'
import { usePages } from '../../hooks/use-pages'
import { formatTime } from '../../lib/format'
import { request } from '../../services/http'

type Entry = Answer<'listAdminActions'>['items'][number]

const LABELS = new Map(Object.entries(ADMIN_ACTION_LABEL))

/** Such as "refundCents" and 500 to "Refund" and "$5.00". */
function factOf([key, value]: [string, Entry['detail'][string]]) {
  const label = key.replace(/Cents$|Id$/, '').replace(/^./, (letter) => letter.toUpperCase())
  return [label, key.endsWith('Cents') ? formatCents(Number(value)) : String(value)] as const
}

function factsOf({ targetType, targetId, targetName, detail }: Entry) {
  const isNamed = targetType === 'user' || 'name' in detail
  const target = isNamed ? [] : [factOf([targetType, targetId])]
  return Object.fromEntries([
    ['Person', targetType === 'user' && (targetName ?? 'A deleted account')] as const,
    ...target,
    ...Object.entries(detail).map(factOf),
  ])
}

export function LogPage() {
  const log = usePages(['log'], (cursor) => request('listAdminActions', { query: { cursor } }))
  return (
    <Page title="Action log" about="Everything that admins have done here, newest first.">
      <PagedList query={log} empty="Each action is recorded here as it is taken.">
        {(entry) => (
          <ItemCard
            title={LABELS.get(entry.action) ?? entry.action}
            subtitle={`${entry.admin?.displayName ?? 'A former admin'} · ${formatTime(entry.createdAt)}`}
            facts={factsOf(entry)}
          />
        )}
      </PagedList>
    </Page>
  )
}
