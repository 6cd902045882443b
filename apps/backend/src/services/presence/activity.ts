import { sql } from 'drizzle-orm'
import { ACTIVE_FOR_MS, SECOND } from '@romp/shared'
import { perServer, type Context } from '../../context'
import { topic } from '../../realtime/topic'

export const SAVE_ACTIVITY_EVERY_MS = 10 * SECOND
const SAVE_BATCH = 2000

export const personPinged = topic<{ userId: string; at: number }>('ping')

export const personTyped = topic<{ userId: string; peerId: string; threadId: string }>('typing')

/**
 * When people were last active. The database holds all but the last few seconds. Those are here,
 * since every node hears every ping, and the node that took a ping saves it.
 */
class Activity {
  private readonly heard = new Map<string, number>()
  private readonly unsaved = new Map<string, number>()

  constructor(private readonly ctx: Context) {}

  /** Stamps a person as active. It costs no query. */
  ping(userId: string, at = this.ctx.clock.now().getTime()): void {
    this.unsaved.set(userId, Math.max(at, this.unsaved.get(userId) ?? 0))
    personPinged.publish(this.ctx, { userId, at })
  }

  /** Whether this is news: a ping that a later one has overtaken is not. */
  hear(userId: string, at: number): boolean {
    if (at < (this.heard.get(userId) ?? 0)) return false
    this.heard.set(userId, at)
    return true
  }

  /** The later of what the database gave and what this node has heard. */
  latest(userId: string, saved: Date | null): Date | null {
    const heard = this.heard.get(userId)
    return heard !== undefined && heard > (saved?.getTime() ?? 0) ? new Date(heard) : saved
  }

  async save(): Promise<void> {
    const waiting = [...this.unsaved]
    for (let from = 0; from < waiting.length; from += SAVE_BATCH) {
      await this.saveBatch(new Map(waiting.slice(from, from + SAVE_BATCH)))
    }
    const longSaved = this.ctx.clock.now().getTime() - ACTIVE_FOR_MS
    for (const [userId, at] of this.heard) {
      if (at < longSaved && !this.unsaved.has(userId)) this.heard.delete(userId)
    }
  }

  /** A row that someone holds waits for the next batch, so that this can never deadlock. */
  private async saveBatch(stamps: Map<string, number>): Promise<void> {
    const { rows } = await this.ctx.db.execute<{ id: string }>(sql`
      with stamp as (
        select id, to_timestamp(ms / 1000) as at
        from unnest(${sql.param([...stamps.keys()])}::uuid[], ${sql.param([...stamps.values()])}::float8[]) given(id, ms)
      ), free as (
        select id, at from users join stamp using (id) for no key update of users skip locked
      ), saved as (
        update users set last_active_at = greatest(last_active_at, at) from free where users.id = free.id
      )
      select id from users join stamp using (id) except select id from free`)
    for (const { id } of rows) stamps.delete(id)
    for (const [userId, at] of stamps) {
      if (this.unsaved.get(userId) === at) this.unsaved.delete(userId)
    }
  }
}

export const activityOf = perServer((ctx) => new Activity(ctx))
