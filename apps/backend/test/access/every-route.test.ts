import { describe, expect, it } from 'vitest'
import { z } from 'zod'
import type { Route } from '@romp/shared'
import { everyRoute, rawRequest } from '../support/raw-request'
import { serverForFile } from '../support/use-server'
import { accessRules, type Rule } from './rules'
import { buildWorld, SECRET } from './world'

const server = await serverForFile()
const world = await buildWorld(server)
const rules = new Map(Object.entries(accessRules(server, world)))
const ruled = everyRoute.flatMap(([name, route]) => {
  const rule = rules.get(name)
  return rule ? [{ name, route, rule }] : []
})
const withRule = (...kinds: Rule['who'][]) => ruled.filter(({ rule }) => kinds.includes(rule.who))

const send = (token: string, route: Route, { params, query, body = {} }: Rule) =>
  rawRequest(server.url, token, route, { params, query, body: JSON.stringify(body) })

let other = await server.signUp('Olly')

/** Some routes end the caller's session or account. */
async function sendAsOther(route: Route, rule: Rule) {
  await other.call('getMe').catch(async () => (other = await server.signUp('Olly')))
  const answer = await send(other.token, route, rule)
  for (const secret of [SECRET, world.owner.email, world.ids.checkIn ?? '']) {
    expect(answer.text).not.toContain(secret)
  }
  return answer
}

const fieldsOf = (schema?: z.ZodType) =>
  Object.keys(
    (schema && z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }).properties) ?? {},
  )

it('has an access rule for every route, in test/access/rules.ts', () => {
  expect([...rules.keys()].sort()).toEqual(everyRoute.map(([name]) => name).sort())
})

it('serves exactly the routes of the contract', () => {
  const served = server.ctx.features.flatMap(({ endpoints = [] }) => endpoints)
  expect(served.map(({ name }) => name).sort()).toEqual(everyRoute.map(([name]) => name).sort())
})

describe('a stranger', () => {
  it.each(ruled)('$name', async ({ route, rule }) => {
    const { status } = await send('', route, rule)
    expect(status === 401).toBe(rule.who !== 'public')
  })
})

describe('a user who is no admin', () => {
  it.each(withRule('admin'))('is refused $name', async ({ route, rule }) => {
    expect((await sendAsOther(route, rule)).status).toBe(403)
  })
})

describe('another user', () => {
  it.each(withRule('own'))('reaches only their own with $name', async ({ route, rule }) => {
    const fields = [route.params, route.query, route.body].flatMap(fieldsOf)
    expect(fields.filter((field) => /(^i|I)ds?$/.test(field) && field !== 'clientId')).toEqual([])
    expect(route.params).toBeUndefined()
    const { status, text } = await sendAsOther(route, rule)
    expect(route.method === 'GET' ? [200] : [200, 204, 400, 404, 409], text).toContain(status)
  })

  it.each(withRule('private'))('is refused $name', async ({ route, rule }) => {
    const { status, text } = await sendAsOther(route, rule)
    expect([403, 404], text).toContain(status)
  })

  it.each(withRule('shared'))('learns no secret from $name', async ({ route, rule }) => {
    const { status, text } = await sendAsOther(route, rule)
    expect([200, 204], text).toContain(status)
  })

  it('has not read or cleared anything for the owner', async () => {
    const { call, dog } = world.owner
    expect((await call('listNotifications')).items.at(-1)).toMatchObject({ read: false })
    expect((await call('listAssistantMessages', { query: { dogId: dog.id } })).items).not.toEqual(
      [],
    )
  })
})

describe('the same request from its rightful sender', () => {
  const guarded = withRule('private')
  const isDeletion = ({ route }: { route: Route }) => route.method === 'DELETE'
  // The contract lists a thing before its parts, so deleting goes last and backwards.
  const inOrder = [
    ...guarded.filter((each) => !isDeletion(each)),
    ...guarded.filter(isDeletion).reverse(),
  ]

  it.each(inOrder)('gets past the check of $name', async ({ route, rule }) => {
    const { status, text } = await send(world[rule.rightful ?? 'owner'].token, route, rule)
    expect([200, 204, 409], text).toContain(status)
  })
})
