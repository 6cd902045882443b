import type { Page } from '@playwright/test'
import { bookingPair, ledgerOf } from '@romp/backend/test/support/bookings'
import { expect, expectAccessible, test } from './support/fixtures'

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name })
const moneyOn = (page: Page) => page.getByTestId('money').filter({ visible: true })

test('acceptance check 8: Booking fee split', async ({ server, phone }) => {
  const { owner, provider } = await bookingPair(server)
  const [sam, pat] = await Promise.all([
    phone(owner, '/app/services'),
    phone(provider, '/app/provider-mode'),
  ])

  await button(sam, /Pat.*Walk \$40\.00/).click()
  await sam.getByRole('button', { name: 'Book', exact: true }).click()
  await expect(moneyOn(sam)).toContainText('Booking fee (15%)$6.00')
  await expect(sam.getByText('Your booking is protected')).toBeVisible()
  await expectAccessible(sam)
  await button(sam, 'Pay $40.00').click()
  await expect(sam.getByText('Requested', { exact: true })).toBeVisible()

  await button(pat, 'Accept').click()
  await expect(sam.getByText('Paid', { exact: true })).toBeVisible()
  await expect(moneyOn(sam)).toHaveText('To Pat$34.00Booking fee (15%)$6.00Total charged$40.00')
  await expectAccessible(sam)
  await pat.getByRole('radio', { name: 'Earnings' }).click()
  await expect(pat.getByTestId('earnings-held')).toContainText('$34.00')
  await expectAccessible(pat)
})

test('acceptance check 9: Late cancellation', async ({ server, phone }) => {
  const { owner, book } = await bookingPair(server)
  const booking = await book({ inHours: 10 })
  const sam = await phone(owner, '/app/bookings')

  await button(sam, /Paid.*Walk/).click()
  await button(sam, 'Cancel booking').click()
  await expect(sam.getByText('You get $20.00 of $40.00 back.')).toBeVisible()
  await button(sam, 'Yes, cancel').click()

  await expect(sam.getByText('You cancelled this booking.')).toBeVisible()
  await expect(moneyOn(sam)).toContainText('Refunded$20.00To Pat$17.00Booking fee (15%)$3.00')
  expect(await owner.call('getBooking', { params: booking })).toMatchObject({ state: 'cancelled' })
  expect(await ledgerOf(server, booking)).toMatchObject({ charge: 4000, refund: 2000, fee: 300 })
})

test('a night across each clock change is one night on a phone in Tokyo', async ({
  server,
  phone,
}) => {
  server.clock.set('2027-03-01T15:00:00Z')
  const { owner, provider } = await bookingPair(server)
  const path = `/app/providers/${provider.id}/book?offer=boarding`
  const sam = await phone(owner, path, { timezoneId: 'Asia/Tokyo' })
  await expect(sam.getByText('Times are in New York time.')).toBeVisible()

  for (const [first, last, dayAfter] of [
    ['2027-03-13', '2027-03-14', '2027-03-15'],
    ['2027-11-06', '2027-11-07', '2027-11-08'],
  ] as const) {
    await sam.getByLabel('First day').fill(first)
    await sam.getByLabel('Last day').fill(dayAfter)
    await expect(moneyOn(sam)).toContainText('Total for 2 nights$120.00')
    await sam.getByLabel('Last day').fill(last)
    await expect(moneyOn(sam)).toContainText('Total for 1 night$60.00')
  }
  await button(sam, 'Pay $60.00').click()
  await expect(sam.getByText(/Sat, Nov 6, 10:00\sAM – Sun, Nov 7, 10:00\sAM/)).toBeVisible()
})
