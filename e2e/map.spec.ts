import type { Locator, Page } from '@playwright/test'
import { walker } from '@romp/backend/test/support/parks'
import { HOME, type TestServer } from '@romp/backend/test/support/server'
import { savePlaces } from '@romp/backend/services/places/store'
import { expect, expectAccessible, test } from './support/fixtures'

const MAP = '/app/map'

const pinOn = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name: 'Map' }).getByRole('button', { name })

/** How much redder than blue the screen is just left of a pin. The base map has next to none. */
async function warmthBeside(pin: Locator) {
  const { x = 0, y = 0 } = (await pin.boundingBox()) ?? {}
  const picture = await pin
    .page()
    .screenshot({ clip: { x: x - 1, y: y + 22, width: 1, height: 1 } })
  return pin.page().evaluate(async (bytes) => {
    const pen = new OffscreenCanvas(1, 1).getContext('2d')
    pen?.drawImage(await createImageBitmap(new Blob([Uint8Array.from(bytes)])), 0, 0)
    const [red = 0, , blue = 0] = pen?.getImageData(0, 0, 1, 1).data ?? []
    return red - blue
  }, Array.from(picture))
}

const COLD = 20
const WARM = 35
const HOT = 110

async function pack(server: TestServer, placeId: string, dogs: number) {
  const owner = await server.signUp('Alex')
  const dogIds = []
  for (let n = 0; n < dogs; n++) dogIds.push((await owner.addDog(`Dog ${n}`)).id)
  const clientId = crypto.randomUUID()
  await owner.call('checkIn', { body: { clientId, placeId, dogIds, audience: 'anonymous' } })
  return () => owner.call('leave', { params: { id: clientId } })
}

test("another account's check-in lights the map, goes gray offline, and clears at 0", async ({
  server,
  phone,
  allowedErrors,
}) => {
  const park = await server.addPlace({ name: 'Elm Run', lat: HOME.lat + 0.003 })
  const [sam, kim] = [await server.signUp('Sam'), await walker(server, 'Kim')]
  const page = await phone(sam, MAP, { at: HOME })
  const pin = pinOn(page, /^Elm Run/)
  await expect(pin).toHaveAccessibleName('Elm Run, No check-ins')
  await expect(page.getByText('Live', { exact: true })).toBeVisible()
  expect(await warmthBeside(pin)).toBeLessThan(COLD)

  const visit = await kim.checkIn(park.id)
  await expect(pin).toHaveAccessibleName('Elm Run, Quiet, 1 dog')
  await expect.poll(() => warmthBeside(pin)).toBeGreaterThan(WARM)
  expect(await warmthBeside(pin)).toBeLessThan(HOT)

  const leave = await pack(server, park.id, 5)
  await expect(pin).toHaveAccessibleName('Elm Run, Busy, 6 dogs')
  await expect.poll(() => warmthBeside(pin)).toBeGreaterThan(HOT)
  await expect(page.getByText('Busy · Filling up')).toBeVisible()
  await expectAccessible(page)

  await test.step('a drag that begins on the pin moves the map, and the heat with it', async () => {
    const { x = 0, y = 0 } = (await pin.boundingBox()) ?? {}
    await pin.hover()
    await page.mouse.down()
    await page.mouse.move(x + 142, y + 122, { steps: 4 })
    await expect.poll(async () => (await pin.boundingBox())?.x).toBeGreaterThan(x + 100)
    expect(await warmthBeside(pin)).toBeGreaterThan(HOT)
    await page.mouse.up()
    await expect(page).toHaveURL(MAP)
  })

  await test.step('offline', async () => {
    allowedErrors.push(/ERR_INTERNET_DISCONNECTED/)
    await page.context().setOffline(true)
    await expect(page.getByText('Offline · data may be stale')).toBeVisible()
    await expect(page.getByText('from just now')).toBeVisible()
    await expect(pin).toHaveAccessibleName('Elm Run, Was busy, 6 dogs')
    await expect.poll(() => warmthBeside(pin)).toBeLessThan(COLD)
    await leave()
    await page.context().setOffline(false)
    await expect(pin).toHaveAccessibleName('Elm Run, Quiet, 1 dog')
    await expect.poll(() => warmthBeside(pin)).toBeGreaterThan(WARM)
  })

  await kim.leave(visit)
  await expect(pin).toHaveAccessibleName('Elm Run, No check-ins')
  await expect.poll(() => warmthBeside(pin)).toBeLessThan(COLD)
  await pin.click()
  await expect(page).toHaveURL(/\/app\/parks\//)
})

test('without location or WebGL, the map centres on home and all but the heat works', async ({
  server,
  phone,
}) => {
  const home = await server.addPlace({ name: 'Home Run', fenced: true })
  const far = await server.addPlace({ name: 'Far Field', lat: HOME.lat - 0.008 })
  await server.addPlace({ name: 'Elm Vets', kind: 'vet', lng: HOME.lng + 0.002 })
  await pack(server, far.id, 2)
  const page = await phone(await server.signUp(), '/health')
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype
    Reflect.set(HTMLCanvasElement.prototype, 'getContext', function (this: never, kind: string) {
      return kind === '2d' ? getContext.call(this, kind) : null
    })
  })
  const fetched: string[] = []
  page.on('request', (request) => fetched.push(request.url()))
  await page.goto(MAP)

  await expect(page.getByText('Location is off, so the map is centred on your home.')).toBeVisible()
  await expect(pinOn(page, 'Far Field, Moderate, 2 dogs')).toBeVisible()
  const { x = 0, width = 0 } = (await pinOn(page, /^Home Run/).boundingBox()) ?? {}
  expect(Math.abs(x + width / 2 - 195)).toBeLessThan(2)
  expect(fetched.filter((url) => url.endsWith('.wasm'))).toEqual([])

  await page.getByRole('button', { name: /2 parks in view/ }).click()
  const rows = page.getByRole('button', { name: /\d (ft|mi)/ })
  await page.getByRole('radio', { name: 'Busiest' }).click()
  const topOf = async (name: string) => (await rows.filter({ hasText: name }).boundingBox())?.y ?? 0
  await expect
    .poll(async () => (await topOf('Home Run')) - (await topOf('Far Field')))
    .toBeGreaterThan(0)
  await expectAccessible(page)
  await page.getByRole('checkbox', { name: 'Fenced' }).click()
  await expect(rows).toHaveText([/Home Run/])
  await page.getByRole('radio', { name: 'Vets' }).click()
  await expect(rows).toHaveText([/Elm Vets/])
  await page.getByRole('radio', { name: 'Parks' }).click()
  await page.getByLabel('Search parks').fill('home')
  await expect(rows).toHaveText([/Home Run/])
  await rows.click()
  await expect(page).toHaveURL((url) => decodeURIComponent(url.pathname).endsWith(home.id))
})

test('across 180° at 60° N, heat is on its pins and clusters keep live totals', async ({
  server,
  phone,
}) => {
  const at = { lat: 60, lng: 179.999 }
  await server.addPlace({ ...at, lng: 179.98, name: 'West Run' })
  const east = await server.addPlace({ ...at, lng: -179.985, name: 'East Run' })
  await savePlaces(
    server.ctx,
    Array.from({ length: 400 }, (_, n) => ({
      id: `far:${n}`,
      kind: 'park' as const,
      name: 'Tundra Run',
      lat: 61 + n / 10_000,
      lng: -179.5,
    })),
  )
  const page = await phone(await server.signUp(), MAP, { at })
  await expect(pinOn(page, 'West Run, No check-ins')).toBeInViewport()
  await pack(server, east.id, 5)
  const pin = pinOn(page, 'East Run, Busy, 5 dogs')
  await expect(pin).toBeInViewport()
  await expect.poll(() => warmthBeside(pin)).toBeGreaterThan(HOT)

  const cluster = pinOn(page, /^402 parks/)
  await page.mouse.move(195, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 1000)
    await expect(cluster).toBeVisible({ timeout: 1000 })
  }).toPass()
  await expect(cluster).toHaveAccessibleName('402 parks, 5 dogs, zoom in')
  await pack(server, 'far:7', 1)
  await expect(cluster).toHaveAccessibleName('402 parks, 6 dogs, zoom in')
})

test('a town with no parks can add its first, and not twice', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 409/)
  const page = await phone(await server.signUp(), MAP, { at: HOME })
  await expect(page.getByText('No parks here yet.')).toBeVisible()
  const add = async () => {
    await page.getByRole('button', { name: 'Add a park' }).click()
    await page.getByLabel('Name').fill('Maple Green')
    await page.getByRole('button', { name: 'Add park' }).click()
  }
  await add()
  await expect(page).toHaveURL(/\/app\/parks\//)
  await page.goBack()
  await expect(pinOn(page, 'Maple Green, No check-ins')).toBeVisible()

  await page.getByRole('button', { name: /1 park in view/ }).click()
  await add()
  await expect(page.getByText('Maple Green is already on the map here.')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('button', { name: 'Open it' }).click()
  await expect(page).toHaveURL(/\/app\/parks\//)
})
