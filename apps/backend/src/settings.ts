import proxyAddress from 'proxy-addr'
import { z } from 'zod'
import { LONGEST_ANSWER_WAIT_MS } from '@romp/shared'
import { OperatorError } from './runtime/operator-error'

const PORT_RANGE = 'Expected a port number, from 0 to 65535'
const port = z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65_535, PORT_RANGE)

function isProxyList(entries: string[]): boolean {
  try {
    proxyAddress.compile(entries)
    return true
  } catch {
    return false
  }
}

const environment = z.object({
  PORT: port.default(3000).describe('the port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('the address to listen on'),
  DATA_DIR: z.string().default('data').describe('the folder for media and the embedded database'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'Expected postgres://USER:PASSWORD@HOST/DATABASE' })
    .optional()
    .describe('PostgreSQL, instead of the embedded database'),
  PAYMENTS: z
    .enum(['local'])
    .optional()
    .describe('"local" turns on bookings and premium, and moves no money'),
  SHELTER_SHARE_PERCENT: z.coerce
    .number()
    .int()
    .min(1)
    .max(100)
    .default(10)
    .describe('the share of each kept fee that is booked for shelters'),
  ASSISTANT_URL: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('a language model server of your own, for the assistant'),
  ASSISTANT_MODEL: z.string().optional().describe('the model to ask that server for'),
  ASSISTANT_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .min(1)
    .max(LONGEST_ANSWER_WAIT_MS)
    .default(45_000)
    .describe('how long to wait for that model'),
  RATE_LIMIT_FACTOR: z.coerce.number().min(1).default(1).describe('multiplies every rate limit'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    // The library would read a count of hops, such as 1, as an address.
    .refine((list) => isProxyList(list) && !list.some((entry) => /^\d+$/.test(entry)), {
      error: 'Expected addresses or subnets, such as loopback,10.0.0.0/8',
    })
    .optional()
    .describe('the proxies whose X-Forwarded-For is believed'),
  METRICS_PORT: port.optional().describe('a port for Prometheus metrics'),
  METRICS_HOST: z.string().default('127.0.0.1').describe('the address for those metrics'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
})

export type Settings = z.output<typeof environment>

export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value))
  const parsed = environment.safeParse(given)
  if (parsed.success) return parsed.data
  const faults = parsed.error.issues.map(({ path, message }) => `  ${path.join()}: ${message}`)
  throw new OperatorError(['A setting is wrong:', ...faults].join('\n'))
}

/** A line for each setting, with its default. */
export function describeSettings(): string {
  const lines = Object.entries(environment.shape).map(([name, schema]) => {
    const fallback = schema.parse(undefined)
    return `  ${name.padEnd(22)} ${schema.description}${fallback === undefined ? '' : ` (${fallback})`}`
  })
  return lines.join('\n')
}
