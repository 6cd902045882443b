import { Brand } from './Brand'
import { Page, type PageProps } from './Page'

export function PublicPage(page: PageProps) {
  return (
    <main className="mx-auto max-w-xl px-4 py-8 sm:py-16">
      <div className="mb-8">
        <Brand />
      </div>
      <Page {...page} />
    </main>
  )
}
