import { Avatar as Frame } from 'radix-ui'
import type { Person } from '@romp/shared'

export function Avatar({ person }: { person: Person }) {
  return (
    <Frame.Root
      aria-hidden
      className="grid size-10 shrink-0 place-items-center overflow-hidden rounded-full bg-tint font-semibold"
    >
      <Frame.Image src={person.avatarUrl ?? undefined} alt="" className="size-10 object-cover" />
      <Frame.Fallback>{[...person.displayName][0]}</Frame.Fallback>
    </Frame.Root>
  )
}
