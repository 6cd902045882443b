import type { ManagedAccount } from '@romp/shared'
import { Badge } from '../ui/Badge'

export function AccountBadges({ account }: { account: ManagedAccount }) {
  return (
    <>
      {account.isAdmin && <Badge tone="good">Admin</Badge>}
      {account.isSample && <Badge>Sample</Badge>}
      {account.suspendedAt && <Badge tone="danger">Suspended</Badge>}
      {account.closedAt && <Badge>Account deleted</Badge>}
    </>
  )
}
