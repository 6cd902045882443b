import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import { httpClient, Refused, type Call } from '../client'

interface Habits {
  token: string
  dogId: string
  threadId: string
  pickUrl(): string
  pickPark(): string
  pickAction(): 'check in' | 'leave' | 'message'
}

/** An owner who writes without pause, repeating each write until some node acknowledges it. */
export class Writer {
  readonly checkInIds: string[] = []
  readonly messageIds: string[] = []
  activeCheckInId: string | undefined
  retries = 0
  private isStopped = false
  private running: Promise<void> = Promise.resolve()

  constructor(private readonly habits: Habits) {}

  start(): void {
    this.isStopped = false
    this.running = this.keepWriting()
    // A failure is reported by `stop`.
    this.running.catch(() => undefined)
  }

  stop(): Promise<void> {
    this.isStopped = true
    return this.running
  }

  private async keepWriting(): Promise<void> {
    while (!this.isStopped) {
      const action = this.habits.pickAction()
      if (action === 'message') await this.sendMessage()
      else if (action === 'leave') await this.leave()
      else await this.checkIn()
      await sleep(50)
    }
  }

  private async checkIn(): Promise<void> {
    const { dogId, pickPark } = this.habits
    const body = { clientId: randomUUID(), placeId: pickPark(), dogIds: [dogId] }
    const { items } = await this.insist((call) =>
      call('checkIn', { body: { ...body, audience: 'everyone' } }),
    )
    this.checkInIds.push(...items.map(({ id }) => id))
    this.activeCheckInId = items[0]?.id
  }

  private async leave(): Promise<void> {
    const id = this.activeCheckInId
    if (id) await this.insist((call) => call('leave', { params: { id } }))
    this.activeCheckInId = undefined
  }

  private async sendMessage(): Promise<void> {
    const params = { id: this.habits.threadId }
    const body = { clientId: randomUUID(), body: 'ok' }
    this.messageIds.push((await this.insist((call) => call('sendMessage', { params, body }))).id)
  }

  /** Only a lost connection or a 503 is tried again. Any other answer fails the run. */
  private async insist<Answer>(write: (call: Call) => Promise<Answer>): Promise<Answer> {
    for (;;) {
      try {
        return await write(httpClient(this.habits.pickUrl(), this.habits.token))
      } catch (error) {
        if (error instanceof Refused && error.code !== 'unavailable') throw error
        this.retries++
        await sleep(50)
      }
    }
  }
}
