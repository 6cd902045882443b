import { LogOut } from 'lucide-react'
import { NavLink, Outlet } from 'react-router'
import type { Person } from '@romp/shared'
import { useRoute } from '../../hooks/use-route'
import { formatCount } from '../../lib/format'
import { SECTIONS } from '../../pages/admin/sections'
import { request } from '../../services/http'
import { forgetSession } from '../../services/session'
import { Button } from '../ui/Button'
import { Brand } from './Brand'

/** This browser forgets the session even when the server cannot be told. */
const signOut = () => request('signOut', {}).then(forgetSession, forgetSession)

export function AdminLayout({ admin }: { admin: Person }) {
  const waiting = useRoute('countWaiting', {}).data
  return (
    <div className="md:flex">
      <aside className="flex shrink-0 flex-col gap-4 border-b bg-card p-4 md:sticky md:top-0 md:h-dvh md:w-70 md:overflow-y-auto md:border-r md:border-b-0">
        <Brand suffix="console" />
        <nav
          aria-label="Console"
          className="flex gap-1 max-md:flex-wrap max-md:text-sm md:grow md:flex-col"
        >
          {SECTIONS.map(({ path, label, icon: Icon, queue }) => {
            const count = queue && waiting?.[queue]
            return (
              <NavLink
                key={path}
                to={path}
                className="relative flex min-h-11 shrink-0 items-center gap-3 rounded-xl px-3 hover:bg-tint aria-[current=page]:bg-tint aria-[current=page]:font-semibold"
              >
                <Icon
                  size={20}
                  className="text-muted max-md:hidden in-aria-[current=page]:text-link"
                />
                <span className="grow">{label}</span>
                {count ? (
                  <span className="min-w-6 rounded-full bg-primary px-1.5 text-center text-xs/6 font-semibold text-on-primary">
                    {formatCount(count)} <span className="sr-only">waiting</span>
                  </span>
                ) : null}
              </NavLink>
            )
          })}
        </nav>
        <div className="flex items-center justify-between gap-2 md:border-t md:pt-4">
          <p className="text-sm text-muted">{admin.displayName}</p>
          <Button onClick={signOut}>
            <LogOut size={18} /> Sign out
          </Button>
        </div>
      </aside>
      <main className="w-full max-w-4xl min-w-0 p-4 pb-24 md:p-8 md:pb-24">
        <Outlet />
      </main>
    </div>
  )
}
