import { randomUUID } from 'node:crypto'
import { describe, expect, it } from 'vitest'
import { ASSISTANT_DISCLAIMER, DAY, MINUTE } from '@romp/shared'
import { walker } from '../support/parks'
import { HOME, type TestUser } from '../support/server'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()

const ask = (user: TestUser, text: string, dogId?: string) =>
  user.call('askAssistant', { body: { text, dogId } })

describe('an answer', () => {
  it("fits the dog's age and breed", async () => {
    const sam = await server.signUp()
    const puppy = await sam.addDog('Pip', { breed: 'Border Collie mix', birthDate: '2026-11-01' })
    const senior = await sam.addDog('Gus', { breed: 'pug', birthDate: '2015-01-01' })
    const young = await ask(sam, 'How much exercise is enough?', puppy.id)
    expect(young).toMatchObject({
      role: 'assistant',
      source: 'guide',
      disclaimer: ASSISTANT_DISCLAIMER,
    })
    expect(young.text).toMatch(/4 months old[^]*Pip is still growing[^]*brain work/)
    expect((await ask(sam, 'How much exercise is enough?', senior.id)).text).toMatch(
      /12 years old[^]*gentle walks[^]*short and cool/,
    )
    expect((await ask(sam, 'What is his breed prone to?', senior.id)).text).toContain('The Pug is')
  })

  it('draws on recent park visits', async () => {
    const sam = await walker(server)
    const visit = await sam.checkIn((await server.addPlace()).id)
    server.clock.advance(35 * MINUTE)
    await sam.leave(visit)
    expect((await ask(sam, 'Enough exercise?', sam.dog.id)).text).toContain(
      'Biscuit had 1 park visit, 35 minutes in all',
    )
  })

  it('recalls a recent post about the same symptom', async () => {
    const sam = await walker(server)
    const caption = 'A bit of a limp after fetch'
    await sam.call('addPost', { body: { clientId: randomUUID(), dogId: sam.dog.id, caption } })
    server.clock.advance(3 * DAY)
    expect((await ask(sam, 'Why is he limping?', sam.dog.id)).text).toContain(
      'post from 3 days ago',
    )
    expect((await ask(sam, 'Why is he itchy?', sam.dog.id)).text).not.toContain('post from')
  })

  it('leads with a caution when the question holds one worrying sign', async () => {
    const { text } = await ask(await server.signUp(), 'He threw up this morning')
    expect(text).toMatch(/^If this is sudden[^]*Vomiting/)
  })

  it('admits what it does not know, and gives no dose', async () => {
    const sam = await server.signUp()
    expect(await ask(sam, 'Who wrote Hamlet?')).toMatchObject({ source: 'unknown' })
    expect((await ask(sam, 'How many mg of carprofen for his limp?')).text).toContain(
      'I can’t give doses',
    )
  })
})

describe('a conversation', () => {
  it("is kept for each dog, once for a repeated request, and is its owner's alone", async () => {
    const [sam, ana] = [await walker(server), await server.signUp()]
    const query = { dogId: sam.dog.id }
    const body = { ...query, clientId: randomUUID(), text: 'How do I trim nails?' }
    const [answer, twin] = await Promise.all([
      sam.call('askAssistant', { body }),
      sam.call('askAssistant', { body }),
    ])
    expect(twin).toEqual(answer)
    await ask(sam, 'Tell me about pugs')
    expect((await sam.call('listAssistantMessages', { query })).items).toMatchObject([
      answer,
      { role: 'user', text: body.text },
    ])
    expect((await ana.call('listAssistantMessages', { query })).items).toEqual([])
    await expect(ask(ana, 'How old is he?', sam.dog.id)).rejects.toMatchObject({ status: 404 })

    await sam.call('clearAssistantMessages', { query })
    expect((await sam.call('listAssistantMessages', { query })).items).toEqual([])
    expect((await sam.call('listAssistantMessages', { query: {} })).items).toHaveLength(2)
    expect(await sam.call('getQuestionAllowance')).toMatchObject({ left: 28 })
  })
})

describe('the daily limit', () => {
  it('is 30, or 200 with premium, lifts at midnight UTC, and never stops an emergency', async () => {
    server.clock.set('2027-03-02T23:59:00Z')
    const resetsAt = '2027-03-03T00:00:00.000Z'
    await server.addPlace({ kind: 'vet', name: 'Uptown Vets', lat: HOME.lat + 0.05 })
    await server.addPlace({ kind: 'vet', name: 'Corner Vets', lat: HOME.lat + 0.001 })
    await server.addPlace({ kind: 'vet', name: 'Overseas Vets', lat: 0, lng: 0 })
    const sam = await server.signUp()
    const results = await Promise.allSettled(Array.from({ length: 33 }, () => ask(sam, 'Fleas?')))
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(30)
    await expect(ask(sam, 'Fleas?')).rejects.toMatchObject({
      status: 429,
      context: { retryAt: resetsAt },
    })

    const urgent = await ask(sam, 'he ate rat poison')
    expect(urgent.text).toMatch(/^Contact a vet now[^]*Corner Vets/)
    expect(urgent.vets.map(({ name }) => name)).toEqual(['Corner Vets', 'Uptown Vets'])
    const away = await sam.call('askAssistant', {
      body: { text: 'she collapsed', near: { lat: 0, lng: 0 } },
    })
    expect(away.vets).toMatchObject([{ name: 'Overseas Vets' }])

    await sam.call('subscribe')
    await ask(sam, 'Fleas?')
    expect(await sam.call('getQuestionAllowance')).toEqual({ limit: 200, left: 169, resetsAt })
    server.clock.advance(MINUTE)
    await ask(sam, 'Fleas?')
    expect(await sam.call('getQuestionAllowance')).toMatchObject({ left: 199 })
  })
})
