import type { Page } from '@playwright/test'
import { smallPhoto } from '@romp/backend/test/support/media'
import { HOME } from '@romp/backend/test/support/server'
import { expect, expectAccessible, test } from './support/fixtures'

const FIVE_KM_NORTH = { homeLat: HOME.lat + 0.045, homeLng: HOME.lng }

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

test('acceptance check 10: Lost-dog alert radius', async ({ server, phone, allowedErrors }) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/)
  const [a, b] = [
    await server.signUp('Ana'),
    await server.signUp('Ben', { ...FIVE_KM_NORTH, alertRadiusKm: 10 }),
  ]
  const [anas, bens] = await Promise.all([phone(a, '/app/rescue'), phone(b, '/app/rescue')])
  await expect(bens.getByText('No lost or found dogs nearby')).toBeVisible()

  await button(anas, 'Report a dog').click()
  await button(anas, 'Post and alert neighbours').click()
  await expect(anas.getByText('Add at least one photo')).toBeVisible()
  await expectAccessible(anas)

  await test.step('written offline, the report says that it has not gone out', async () => {
    await anas.context().setOffline(true)
    const chooser = anas.waitForEvent('filechooser')
    await button(anas, 'Add photo').click()
    await (
      await chooser
    ).setFiles({ name: 'pip.jpg', mimeType: 'image/jpeg', buffer: await smallPhoto() })
    await expect(button(anas, 'Remove photo 1')).toBeVisible()
    await anas.getByLabel('Name, if known').fill('Pip')
    await anas.getByLabel('Breed').fill('Beagle')
    await anas.getByLabel('Description').fill('Red collar')
    await button(anas, 'Post and alert neighbours').click()
    await expect(anas.getByText('Your report has not gone out yet')).toBeVisible()
    await anas.context().setOffline(false)
  })

  await bens.getByText('A dog is missing near you').click()
  await expect(bens.getByRole('heading', { name: 'Last seen' })).toBeVisible()
  await expectAccessible(bens)
  await server.sweep()
  expect((await b.call('listNotifications')).items).toMatchObject([{ kind: 'lost_dog' }])
  expect((await a.call('listNotifications')).items).toEqual([])

  await bens.getByRole('button', { name: /^Message/ }).click()
  await expect(bens).toHaveURL(/\/app\/(chat|inbox|threads)/)

  await anas.getByRole('button', { name: /Pip, Beagle/ }).click()
  await button(anas, 'Mark reunited').click()
  await expect(button(anas, 'Open again')).toBeVisible()
})

test('the assistant answers about a dog, and gives emergency advice offline', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/ERR_INTERNET_DISCONNECTED/)
  await server.addPlace({ kind: 'vet', name: 'Corner Vets' })
  const sam = await server.signUp()
  await sam.addDog('Gus', { breed: 'Pug' })
  const page = await phone(sam, '/app/assistant', { viewport: { width: 320, height: 568 } })
  await expect(page.getByText('Ask about Gus')).toBeVisible()
  await button(page, 'How much exercise is enough?').click()
  await expect(page.getByText(/Keep Gus’s walks short and cool/)).toBeVisible()
  await expect(page.getByText(/not veterinary advice/)).toBeVisible()
  await expect(page.getByText(/29 of 30 questions left · resets at/)).toBeVisible()

  await page.getByLabel('Your question').fill('he collapsed')
  await button(page, 'Send').click()
  await expect(page.getByText(/The nearest vet I know of is Corner Vets/)).toBeVisible()
  await expect(page.getByText('Contact a vet now')).toBeInViewport()

  await page.context().setOffline(true)
  await expect(page.getByText('Assistant needs a connection')).toBeVisible()
  await page.getByLabel('Your question').fill('he ate choclate')
  await button(page, 'Send').click()
  await expect(page.getByText('Contact a vet now').nth(1)).toBeInViewport()
  await expect(page.getByRole('button', { name: /Corner Vets/ })).toHaveCount(2)
  await expectAccessible(page)
})
