import { timestamp, uuid } from 'drizzle-orm/pg-core'

export const primaryId = () => uuid().primaryKey().defaultRandom()

/** To the millisecond, so that it survives a trip through a Date. It has no default: pass the clock's time. */
export const moment = () => timestamp({ withTimezone: true, precision: 3 })
