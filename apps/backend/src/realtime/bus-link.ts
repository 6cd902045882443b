import pg from 'pg'
import { z } from 'zod'
import { SECOND } from '@romp/shared'
import { pieceJoiner, toPieces } from './notify-pieces'

const CHANNEL = 'romp'
/** What these connections are called in `pg_stat_activity`. */
export const BUS_CONNECTION_NAME = 'romp-bus'
const ROLL_CALL_MS = SECOND
const ANSWER_WITHIN_MS = 20 * SECOND

const batch = z.object({
  events: z.array(z.tuple([z.string(), z.unknown()])),
  /** The sender has events that it could not send. */
  lostSome: z.boolean(),
  /** The sender is stopping, and has sent everything. */
  leaving: z.boolean(),
})

export type Batch = z.output<typeof batch>

interface LinkListeners {
  onEvent(topic: string, payload: unknown): void
  /** Another node lost events, or died and so may have committed what it never published. */
  onGap(): void
  onLost(error: unknown): void
}

/** One connection to PostgreSQL that both listens and notifies. Once lost, it is not used again. */
export class BusLink {
  private readonly client: pg.Client
  private readonly join = pieceJoiner()
  private ownPid: number | undefined
  /** The other nodes, by their connection's process id. */
  private readonly peers = new Map<number, 'present' | 'leaving'>()
  private rollCallTimer: NodeJS.Timeout | undefined
  private lastQuery: Promise<unknown> = Promise.resolve()
  private isOpen = false

  constructor(
    url: string,
    private readonly listeners: LinkListeners,
  ) {
    this.client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: ANSWER_WITHIN_MS,
      query_timeout: ANSWER_WITHIN_MS,
    })
    this.client.on('error', (error) => this.fail(error))
    this.client.on('notification', ({ processId, payload = '' }) => this.hear(processId, payload))
  }

  async open(): Promise<void> {
    try {
      await this.client.connect()
      const { rows } = await this.client.query<{ pid: number }>('select pg_backend_pid() as pid')
      this.ownPid = rows[0]?.pid
      await this.client.query(
        `set application_name = '${BUS_CONNECTION_NAME}'; set synchronous_commit = off; listen ${CHANNEL}`,
      )
      // An empty batch introduces this node, so that its death is noticed however soon it comes.
      await this.notify({ events: [], lostSome: false, leaving: false })
      await this.callRoll()
    } catch (error) {
      await this.close()
      throw error
    }
    this.isOpen = true
    this.scheduleRollCall()
  }

  /** Never rejects: a failure loses the link, which the other nodes take as a gap. */
  send(news: Batch): Promise<void> {
    return this.notify(news).catch((error: unknown) => this.fail(error))
  }

  async close(): Promise<void> {
    this.isOpen = false
    clearTimeout(this.rollCallTimer)
    await this.client.end()
  }

  private async notify(news: Batch): Promise<void> {
    const pieces = toPieces(JSON.stringify(news))
    await this.query(`select pg_notify('${CHANNEL}', piece) from unnest($1::text[]) piece`, pieces)
  }

  /** `pg` wants one query at a time on a connection. */
  private query<Row extends object>(text: string, value: unknown) {
    const result = this.lastQuery.then(() => this.client.query<Row>(text, [value]))
    this.lastQuery = result.catch(() => undefined)
    return result
  }

  private hear(pid: number, piece: string): void {
    const json = pid === this.ownPid ? undefined : this.join(piece)
    if (json === undefined) return
    try {
      const { events, lostSome, leaving } = batch.parse(JSON.parse(json))
      this.peers.set(pid, leaving ? 'leaving' : 'present')
      for (const [topic, payload] of events) this.listeners.onEvent(topic, payload)
      if (lostSome) this.listeners.onGap()
    } catch {
      this.listeners.onGap()
    }
  }

  /** Asks PostgreSQL who is connected, which unlike a heartbeat never takes a busy node for dead. */
  private async callRoll(): Promise<void> {
    const expected = [...this.peers.keys()]
    const { rows } = await this.query<{ pid: number }>(
      'select pid from pg_stat_activity where application_name = $1 and datname = current_database()',
      BUS_CONNECTION_NAME,
    )
    const connected = new Set(rows.map(({ pid }) => pid))
    for (const pid of connected) if (!this.peers.has(pid)) this.peers.set(pid, 'present')
    const gone = expected.filter((pid) => !connected.has(pid))
    if (gone.some((pid) => this.peers.get(pid) === 'present')) this.listeners.onGap()
    for (const pid of gone) this.peers.delete(pid)
  }

  /** It doubles as the probe for a connection that died without a word. */
  private scheduleRollCall(): void {
    if (!this.isOpen) return
    this.rollCallTimer = setTimeout(() => {
      this.callRoll().then(
        () => this.scheduleRollCall(),
        (error: unknown) => this.fail(error),
      )
    }, ROLL_CALL_MS)
  }

  private fail(error: unknown): void {
    if (!this.isOpen) return
    void this.close()
    this.listeners.onLost(error)
  }
}
