import { setTimeout as sleep } from 'node:timers/promises'
import type { ServerEvent } from '@romp/shared'
import { httpClient } from '../client'
import { WORLD } from '../parks'
import { TestSocket } from '../socket'

interface Interests {
  token: string
  placeId: string
  threadId: string
}

/**
 * A client that follows the socket's rules and nothing more: snapshots when it connects or sees a
 * gap in a park's versions, and events otherwise. Unlike the app it has no 60 s refresh to mend it.
 */
export class Viewer {
  connects = 0
  private readonly heat = new Map<string, { count: number; version: number }>()
  private readonly messageIds = new Set<string>()
  private roster: { version: number; ids: Set<string> } | undefined
  /** Events for the watched park that came while its snapshot was on the way. */
  private early: ServerEvent[] = []
  private socket: TestSocket | undefined
  private isStopped = false
  private readonly running: Promise<void>

  constructor(
    readonly interests: Interests,
    private readonly pickUrl: () => string,
  ) {
    this.running = this.stayConnected()
  }

  get picture() {
    const busy = [...this.heat].filter(([, { count }]) => count > 0)
    return {
      counts: Object.fromEntries(busy.map(([placeId, { count }]) => [placeId, count])),
      checkInIds: [...(this.roster?.ids ?? [])].sort(),
      messageIds: [...this.messageIds].sort(),
    }
  }

  hangUp(): void {
    this.socket?.ws.terminate()
  }

  async stop(): Promise<void> {
    this.isStopped = true
    this.hangUp()
    await this.running
  }

  private async stayConnected(): Promise<void> {
    while (!this.isStopped) {
      const url = this.pickUrl()
      const socket = (this.socket = new TestSocket(url, this.interests.token))
      socket.ws.on('message', () => {
        for (const event of socket.frames.pop() ?? []) this.hear(event, url)
      })
      await socket.closed
      await sleep(100)
    }
  }

  private hear(event: ServerEvent, url: string): void {
    if (event.type === 'hello') this.takeSnapshots(url)
    if (event.type === 'error') this.hangUp()
    if (event.type === 'message') this.messageIds.add(event.message.id)
    if (event.type === 'heat' || event.type === 'roster') {
      const known = this.heat.get(event.placeId)
      if (!known || known.version < event.version) this.heat.set(event.placeId, event)
    }
    this.followPark(event)
  }

  private takeSnapshots(url: string): void {
    this.connects++
    this.heat.clear()
    this.watch()
    this.socket?.send({ type: 'watch.area', ...WORLD })
    this.readThread(url).catch(() => this.hangUp())
  }

  private watch(): void {
    this.roster = undefined
    this.early = []
    this.socket?.send({ type: 'watch', placeId: this.interests.placeId })
  }

  private async readThread(url: string): Promise<void> {
    const { token, threadId } = this.interests
    let cursor: string | undefined
    do {
      const input = { params: { id: threadId }, query: { cursor, limit: 200 } }
      const page = await httpClient(url, token)('listMessages', input)
      for (const { id } of page.items) this.messageIds.add(id)
      cursor = page.nextCursor ?? undefined
    } while (cursor)
  }

  private followPark(event: ServerEvent): void {
    if (!('version' in event) || event.placeId !== this.interests.placeId) return
    if (event.type === 'roster') {
      this.roster = { version: event.version, ids: new Set(event.items.map((i) => i.checkInId)) }
      for (const each of this.early.splice(0)) this.followPark(each)
      return
    }
    if (!this.roster) return void this.early.push(event)
    if (event.version <= this.roster.version) return
    if (event.version > this.roster.version + 1) return this.watch()
    if (event.type === 'checkin.started') this.roster.ids.add(event.checkInId)
    if (event.type === 'checkin.ended') this.roster.ids.delete(event.checkInId)
    if (event.type === 'heat') this.roster.version = event.version
  }
}
