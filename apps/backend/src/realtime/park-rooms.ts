import { MAX_WATCHED_PARKS } from '@romp/shared'
import type { Context } from '../context'
import { Refusal } from '../errors'
import type { Guarded, ParkChange } from '../services/parks/changes'
import { readRoster, spendRosterRead } from '../services/parks/roster'
import { sightsOf, UNSEEN, type Sight } from '../services/visibility/visibility'
import type { Connection } from './connection'
import { SetMap } from './set-map'
import { encodeEvent, frameOf } from './tell'

type SightOf = (viewerId: string) => Sight

/** The frame that tells of `change` to someone who has the given sight of each check-in in it. */
function frameFor({ heat, ended, started }: ParkChange, sight: (part: Guarded) => Sight): string {
  const { placeId, version } = heat
  const came = started.filter((part) => sight(part).inAudience)
  const stays = (checkInId: string) => came.some(({ entry }) => entry.checkInId === checkInId)
  const left = ended.filter((part) => sight(part).inAudience && !stays(part.checkInId))
  return frameOf([
    ...left.map(({ checkInId }) =>
      encodeEvent({ type: 'checkin.ended', placeId, version, checkInId }),
    ),
    ...came.map((part) => {
      const entry = { ...part.entry, isFriend: sight(part).isFriend }
      return encodeEvent({ type: 'checkin.started', placeId, version, ...entry })
    }),
    encodeEvent({ type: 'heat', ...heat, watched: true }),
  ])
}

/** The sockets on this node that watch a park. They get every version, at once and in order. */
export class ParkRooms {
  private readonly watchers = new SetMap<string, Connection>()
  private readonly watched = new SetMap<Connection, string>()
  private readonly lastDelivery = new Map<string, Promise<void>>()

  constructor(private readonly ctx: Context) {}

  async watch(connection: Connection, placeId: string): Promise<void> {
    const parks = this.watched.get(connection)
    if (!parks.has(placeId) && parks.size >= MAX_WATCHED_PARKS) {
      throw new Refusal('rate_limited', `A socket can watch at most ${MAX_WATCHED_PARKS} parks`)
    }
    // Joining comes before the snapshot, so that no version falls between the two.
    this.watchers.add(placeId, connection)
    this.watched.add(connection, placeId)
    try {
      await spendRosterRead(this.ctx, connection.userId)
      await this.sendRoster(connection, placeId)
    } catch (error) {
      this.unwatch(connection, placeId)
      throw error
    }
  }

  unwatch(connection: Connection, placeId: string): void {
    this.watchers.delete(placeId, connection)
    this.watched.delete(connection, placeId)
  }

  watchersOf(placeId: string): ReadonlySet<Connection> {
    return this.watchers.get(placeId)
  }

  leaveAll(connection: Connection): void {
    for (const placeId of this.watched.get(connection)) this.unwatch(connection, placeId)
  }

  /**
   * Sends fresh rosters after a follow or a block. They go out whether or not the other person is
   * at the park: were it otherwise, a follow would show where a hidden dog is.
   */
  async reread(connection: Connection): Promise<void> {
    await connection.inTurn(async () => {
      for (const placeId of this.watched.get(connection)) await this.sendRoster(connection, placeId)
    })
  }

  async push(change: ParkChange): Promise<void> {
    const { placeId } = change.heat
    if (this.watchers.get(placeId).size === 0) return
    const deliver = () => this.deliver(change)
    const delivery = this.lastDelivery.get(placeId)?.then(deliver, deliver) ?? deliver()
    this.lastDelivery.set(placeId, delivery)
    await delivery.finally(() => {
      if (this.lastDelivery.get(placeId) === delivery) this.lastDelivery.delete(placeId)
    })
  }

  private async sendRoster(connection: Connection, placeId: string): Promise<void> {
    const roster = await readRoster(this.ctx, connection.userId, placeId)
    connection.send({ type: 'roster', placeId, ...roster })
  }

  /** Who may see what is asked now, after the commit, so that a block made meanwhile holds. */
  private async sightsFor(parts: Guarded[]): Promise<Map<Guarded, SightOf>> {
    const asked = new Map<string, SightOf>()
    const sights = new Map<Guarded, SightOf>()
    for (const part of parts) {
      const key = `${part.ownerId} ${part.audience}`
      const sightOf = asked.get(key) ?? (await sightsOf(this.ctx, part.ownerId, part.audience))
      asked.set(key, sightOf)
      sights.set(part, sightOf)
    }
    return sights
  }

  private async deliver(change: ParkChange): Promise<void> {
    const sights = await this.sightsFor([...change.ended, ...change.started])
    const watchers = this.watchers.get(change.heat.placeId)
    // People who see the same share one encoded frame.
    const frames = new Map<string, string>()
    for (const connection of watchers) {
      let view = ''
      for (const sightOf of sights.values()) {
        const { inAudience, isFriend } = sightOf(connection.userId)
        view += inAudience ? (isFriend ? 'f' : 's') : '-'
      }
      const frame =
        frames.get(view) ??
        frameFor(change, (part) => sights.get(part)?.(connection.userId) ?? UNSEEN)
      frames.set(view, frame)
      connection.write(frame)
    }
    if (change.reread) await Promise.all(Array.from(watchers, (each) => this.reread(each)))
  }
}
