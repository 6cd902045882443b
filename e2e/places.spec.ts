import { readHours } from '@romp/backend/services/places/hours'
import { expect, expectAccessible, test } from './support/fixtures'

test("a vet's page says whether it is open, and stays readable offline", async ({
  server,
  phone,
}) => {
  server.clock.set('2027-03-01T15:00:00Z')
  const vet = await server.addPlace({
    kind: 'vet',
    name: 'Avenue A Animal Hospital',
    address: '12 Avenue A',
    hoursJson: readHours('Mo-Fr 09:00-17:00'),
    rating: 4.5,
    claimed: true,
  })
  const page = await phone(await server.signUp(), `/app/places/${vet.id}`)

  await expect(page.getByRole('heading', { name: vet.name })).toBeVisible()
  await expect(page.getByText(/Open now · Closes 5:00\sPM/)).toBeVisible()
  await expect(page.getByText('Rated 4.5 out of 5')).toBeVisible()
  await expect(page.getByText('Claimed', { exact: true })).toBeVisible()
  await expectAccessible(page)

  await page.waitForLoadState('networkidle')
  await page.context().setOffline(true)
  await expect(page.getByRole('status').getByText(/may be stale/)).toBeVisible()
  await expect(page.getByText('12 Avenue A, New York, NY')).toBeVisible()
})
