import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest'
import { z } from 'zod'
import { HOUR } from '@romp/shared'
import { walker } from '../support/parks'
import { serverForFile } from '../support/use-server'

const chatRequest = z.object({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })),
})

type Behaviour = (response: ServerResponse) => unknown
const saying =
  (content: string): Behaviour =>
  (response) =>
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }))

let behaviour: Behaviour
let received: ({ path?: string } & z.output<typeof chatRequest>)[]

const model = createServer((request, response) => {
  void json(request).then((body) => {
    received.push({ path: request.url, ...chatRequest.parse(body) })
    behaviour(response)
  })
})
await once(model.listen(0, '127.0.0.1'), 'listening')
afterAll(() => model.close().closeAllConnections())

const server = await serverForFile({
  settings: {
    ASSISTANT_URL: `http://127.0.0.1:${(model.address() as AddressInfo).port}`,
    ASSISTANT_MODEL: 'small',
    LOG_LEVEL: 'silent',
  },
})

beforeEach(() => {
  received = []
  behaviour = saying('<think>Hmm.</think> Twice a day.')
})

it('sends the dog, its last 20 posts or visits, the guide and the conversation', async () => {
  const sam = await walker(server)
  await sam.call('updateDog', { params: sam.dog, body: { birthDate: '2024-01-01' } })
  const [oak, elm] = [
    await server.addPlace({ name: 'Oak' }),
    await server.addPlace({ name: 'Elm' }),
  ]
  for (let visit = 0; visit < 20; visit++) {
    await sam.checkIn(visit === 0 ? oak.id : elm.id)
    server.clock.advance(2 * HOUR)
  }
  await sam.call('addPost', {
    body: { clientId: randomUUID(), dogId: sam.dog.id, caption: 'Muddy' },
  })
  const ask = (text: string) => sam.call('askAssistant', { body: { text, dogId: sam.dog.id } })
  expect(await ask('How often should I feed him?')).toMatchObject({
    source: 'model',
    text: 'Twice a day.',
  })
  await ask('And treats?')

  expect(received[0]).toMatchObject({ path: '/v1/chat/completions', model: 'small' })
  const briefing = received[0]?.messages[0]?.content
  expect(briefing).toContain('Biscuit: Beagle, 3 years old')
  expect(briefing).toContain('How much and how often to feed')
  expect(briefing?.match(/visit: \w+/g)).toEqual(Array(19).fill('visit: Elm'))
  expect(briefing).toContain('post: "Muddy"')
  expect(received[1]?.messages.slice(1)).toEqual([
    { role: 'user', content: 'How often should I feed him?' },
    { role: 'assistant', content: 'Twice a day.' },
    { role: 'user', content: 'And treats?' },
  ])
})

it('keeps emergencies and doses from the model, and withholds a dose that it offers', async () => {
  const sam = await server.signUp()
  const ask = async (text: string) => (await sam.call('askAssistant', { body: { text } })).text
  expect(await ask('he is choking')).toMatch(/^Contact a vet now/)
  expect(await ask('how much aspirin can he have')).toContain('I can’t give doses')
  expect(received).toEqual([])
  behaviour = saying('Give 25 mg twice a day.')
  expect(await ask('he is itchy')).not.toContain('25')
})

const failures: [string, Behaviour][] = [
  ['an error', (response) => response.writeHead(500).end()],
  ['no JSON', (response) => response.end('<html>')],
  ['no choices', (response) => response.end('{"choices":[]}')],
  ['an empty answer', saying(' ')],
  ['a dropped connection', (response) => response.destroy()],
  ['a stall', () => undefined],
  ['a stall half way', (response) => response.write('{"choices":')],
]

it.each(failures)('neither counts nor keeps a question that meets %s', async (name, failure) => {
  behaviour = failure
  const { settings } = server.ctx
  const usual = settings.ASSISTANT_TIMEOUT_MS
  if (name.includes('stall')) settings.ASSISTANT_TIMEOUT_MS = 100
  onTestFinished(() => void (settings.ASSISTANT_TIMEOUT_MS = usual))
  const sam = await server.signUp()
  await expect(sam.call('askAssistant', { body: { text: 'Fleas?' } })).rejects.toMatchObject({
    status: 503,
  })
  expect(await sam.call('getQuestionAllowance')).toMatchObject({ left: 30 })
  expect((await sam.call('listAssistantMessages', { query: {} })).items).toEqual([])
})
