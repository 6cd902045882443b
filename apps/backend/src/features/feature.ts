import type { Router } from 'express'
import type { Context } from '../context'
import type { Sweep } from '../jobs/sweeps'
import type { Hub } from '../realtime/hub'
import type { Endpoint } from '../routes/endpoint'

/** All that one feature adds to the server. */
export interface Feature {
  endpoints?: Endpoint[]
  /** For what is not JSON, such as files. These routes check access themselves. */
  mount?(router: Router, ctx: Context): void
  /** Registers socket frame handlers and bus listeners. */
  live?(hub: Hub, ctx: Context): void
  sweeps?: Sweep[]
  /** Runs before the server listens. */
  start?(ctx: Context): Promise<void>
  /** Runs after the last request, while the database is still open. */
  stop?(ctx: Context): Promise<void>
  /** Runs in the transaction that closes or suspends an account. */
  onAccountHidden?(ctx: Context, userId: string): Promise<void>
  /** Runs in the transaction that deletes a dog, before its row goes. It may refuse. */
  onDogDeleted?(ctx: Context, dogId: string): Promise<void>
  /** Runs in the transaction that changes how a person or their dog is shown. */
  onProfileChanged?(ctx: Context, userId: string): Promise<void>
}
