import { setTimeout as sleep } from 'node:timers/promises'
import { WebSocket } from 'ws'
import {
  hasGap,
  NO_ROSTER,
  receiveRosterEvent,
  type RosterEvent,
  type ServerEvent,
} from '@romp/shared'
import { httpClient } from '../client'
import { WORLD } from '../parks'
import { TestSocket } from '../socket'

const GAP_PATIENCE_MS = 500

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
  private park = NO_ROSTER
  private gapCheck: NodeJS.Timeout | undefined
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
      checkInIds: (this.park.roster?.items ?? []).map(({ checkInId }) => checkInId).sort(),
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
    if ('placeId' in event && event.placeId === this.interests.placeId) this.followPark(event)
  }

  private takeSnapshots(url: string): void {
    this.connects++
    this.heat.clear()
    this.watch()
    this.socket?.send({ type: 'watch.area', ...WORLD })
    this.readThread(url).catch(() => this.hangUp())
  }

  private watch(): void {
    if (this.socket?.ws.readyState !== WebSocket.OPEN) return
    this.socket.send({ type: 'watch', placeId: this.interests.placeId })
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

  private followPark(event: RosterEvent): void {
    this.park = receiveRosterEvent(this.park, event)
    if (!hasGap(this.park)) return
    this.gapCheck ??= setTimeout(() => {
      this.gapCheck = undefined
      if (hasGap(this.park)) this.watch()
    }, GAP_PATIENCE_MS)
  }
}
