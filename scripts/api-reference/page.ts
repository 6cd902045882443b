import { formatDistanceStrict } from 'date-fns'
import type { z } from 'zod'
import {
  clientFrame,
  CLOSE_CODE,
  ERROR_STATUS,
  routes,
  serverEvent,
  type Route,
} from '../../packages/shared/src'
import { Shapes } from './shapes'

const INTRODUCTION = `# API reference

Generated from the contract in \`packages/shared\` by \`npm run docs\`.

- Bodies are JSON, times are ISO 8601, and money is whole cents.
- Send \`Authorization: Bearer TOKEN\`, unless a route is marked public. \`POST /auth/session\` gives one.
- A list is \`{ items, nextCursor }\`. Pass \`nextCursor\` as \`cursor\` until it is null.
- A \`clientId\` is a uuid that you make. Repeating a write with the same one returns the first result.
- A route with no answer gives 204. What you may not see is 404, as if it did not exist.
- \`GET /health\` gives 200 once the server is ready.

Below, \`?\` marks an optional field, \`= 20\` a default, and \`(1..50)\` the bounds of a number, of a
string's length, or of a list's. A capitalised name is defined under [Shapes](#shapes).`

const SOCKET = `## Socket

Open \`/ws\` with two subprotocols: \`romp\`, and the token. A client frame is one JSON object. A server
frame is a JSON array of events. A socket gets its own threads' events without asking.`

const CLOSE_MEANING: Record<keyof typeof CLOSE_CODE, string> = {
  signedOut: 'The token is wrong, or its session has ended',
  overLimit: 'Too many frames or sockets',
  resync: 'Events may have been missed: reconnect and take snapshots',
  restarting: 'The server is stopping: reconnect',
}

const ACCESS = { public: 'Public.', user: '', admin: 'Admins only.' }

const table = (head: string[], rows: (string | number)[][]) =>
  [head, head.map(() => '---'), ...rows].map((row) => `| ${row.join(' | ')} |`).join('\n')

function describeRoute(route: Route, shapes: Shapes): string {
  const { method, path, summary, access, limit, query, body, upload, answer } = route
  const per = access === 'public' ? 'address' : 'account'
  const rate = limit && `${limit.count} in ${formatDistanceStrict(0, limit.windowMs)} per ${per}.`
  const parts = [
    query && `- Query: \`${shapes.input(query)}\``,
    body && `- Body: \`${shapes.input(body)}\``,
    upload && '- Body: multipart, with the field `file`',
    answer && `- Answer: \`${shapes.output(answer)}\``,
  ]
  const about = [summary, ACCESS[access], rate].filter(Boolean).join(' ')
  return `**\`${method} ${path}\`** ${about}\n\n${parts.filter(Boolean).join('\n')}`
}

function describeRoutes(shapes: Shapes): string[] {
  const groups = new Map<string, string[]>()
  for (const route of Object.values<Route>(routes)) {
    const group = `/${route.path.split('/')[1]}`
    groups.set(group, [...(groups.get(group) ?? []), describeRoute(route, shapes)])
  }
  return [...groups]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([group, described]) => [`### ${group}`, ...described])
}

const describeAll = (options: readonly z.ZodType[], write: (schema: z.ZodType) => string) =>
  options.map((option) => `- \`${write(option)}\` ${option.description ?? ''}`).join('\n')

export function apiReference(): string {
  const shapes = new Shapes()
  const closeCodes = Object.entries(CLOSE_CODE) as [keyof typeof CLOSE_CODE, number][]
  const sections = [
    INTRODUCTION,
    '## Errors',
    'An error is `{ error: { message, code, context?, requestId } }`. The message is fit to show. `context` may hold `fields` (a message for each field at fault), `reason` and `retryAt`.',
    table(['Code', 'Status'], Object.entries(ERROR_STATUS)),
    '## Routes',
    ...describeRoutes(shapes),
    SOCKET,
    '### Frames from the client',
    describeAll(clientFrame.options, shapes.input),
    '### Events from the server',
    describeAll(serverEvent.options, shapes.output),
    '### Close codes',
    table(
      ['Code', 'Meaning'],
      closeCodes.map(([name, code]) => [code, CLOSE_MEANING[name]]),
    ),
    '## Shapes',
  ]
  const named = [...shapes.used].sort(([a], [b]) => (a < b ? -1 : 1))
  return [...sections, named.map(([name, text]) => `- **${name}** \`${text}\``).join('\n')].join(
    '\n\n',
  )
}
