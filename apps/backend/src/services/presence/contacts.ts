/** Two people are contacts when each may see the other's dot and typing. It is always mutual. */
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { threadMembers, threads } from '../../db/schema/chat'
import { topic } from '../../realtime/topic'
import { canSeePerson, isListed } from '../visibility/visibility'
import { activityOf } from './activity'

/** Live presence reaches the people of one's latest threads. Older ones get it with the refresh. */
export const MAX_CONTACTS = 5000

/** This person's contacts may have changed: all of them, or only `peerId`. */
export const contactsChanged = topic<{ userId: string; peerId?: string }>('contacts')

/** Their thread holds a message and neither hides. For a query on `threads`, with the peer as `users`. */
export const sharesActivity = (viewer: string | SQLWrapper): SQL<boolean> =>
  sql`(${sql`${threads.lastSeq} > 0 and not ${users.hideActivity}`}
    and not (select viewer.hide_activity from users viewer where viewer.id = ${viewer}))`

export interface Contact {
  id: string
  lastActiveAt: Date | null
}

export interface Circle extends Contact {
  contacts: Contact[]
}

type Stamped = [id: string, savedMs: number | null]

const stamped = (table: string) =>
  sql.raw(
    `json_build_array(${table}.id, (extract(epoch from ${table}.last_active_at) * 1000)::int8)`,
  )

/** Each of these people with their contacts, in one query. */
export async function loadCircles(ctx: Context, userIds: string[]): Promise<Circle[]> {
  const person = sql`person.id`
  const { rows } = await ctx.db.execute<{ own: Stamped; contacts: Stamped[] }>(sql`
    select ${stamped('person')} as own, to_json(array(
      select ${stamped('users')} from ${threadMembers}
      join ${threads} on ${threads.id} = ${threadMembers.threadId}
      join ${users} on ${users.id} = ${threadMembers.peerId}
      where ${threadMembers.userId} = ${person} and ${isListed(person)}
        and ${sharesActivity(person)} and ${canSeePerson(person, threadMembers.peerId)}
      order by ${threadMembers.listedAt} desc limit ${MAX_CONTACTS}
    )) as contacts
    from users person where person.id = any(${sql.param(userIds)}::uuid[])`)
  const contactOf = ([id, savedMs]: Stamped): Contact => ({
    id,
    lastActiveAt: activityOf(ctx).latest(id, savedMs === null ? null : new Date(savedMs)),
  })
  return rows.map((row) => ({ ...contactOf(row.own), contacts: row.contacts.map(contactOf) }))
}
