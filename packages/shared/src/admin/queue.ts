import { z } from 'zod'
import { listOf, pageQuery } from '../contract/fields'

/** The query and answer of a list that is split by status. `counts` covers every status. */
export const queueOf = <Status extends z.ZodEnum, Item extends z.ZodType>(
  status: Status,
  item: Item,
) => ({
  query: z.object({ status, ...pageQuery(30) }),
  answer: listOf(item).extend({ counts: z.record(status, z.int()) }),
})
