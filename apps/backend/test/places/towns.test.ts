import { expect, test } from 'vitest'
import type { Input } from '@romp/shared'
import { serverForFile } from '../support/use-server'

const server = await serverForFile()
const sam = await server.signUp()

const labels = async (query: Input<'listCities'>['query']) =>
  (await sam.call('listCities', { query })).items.map(({ label }) => label)

test.each([
  ['portl', 'Portland, Oregon, United States'],
  ['Portland, ME', 'Portland, Maine, United States'],
  ['new york', 'New York City, New York, United States'],
  ['paris texas', 'Paris, Texas, United States'],
  ['sao paulo', 'São Paulo, São Paulo, Brazil'],
  ['saint louis mo', 'St. Louis, Missouri, United States'],
  ['wien', 'Vienna, Vienna, Austria'],
])('"%s" offers %s first', async (q, label) => {
  expect((await labels({ q }))[0]).toBe(label)
})

test('a position gives the nearest town, and no question gives none', async () => {
  expect(await labels({ lat: 44.476, lng: -73.212, limit: 1 })).toEqual([
    'Burlington, Vermont, United States',
  ])
  expect(await labels({})).toEqual([])
})
