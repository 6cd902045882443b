import type { Page } from '@playwright/test'
import { byId, ledgerOf, signUpAdmin, signUpClient } from '@romp/backend/test/support/bookings'
import { smallPhoto } from '@romp/backend/test/support/media'
import { addPost } from '@romp/backend/test/support/posts'
import { PASSWORD, type TestServer } from '@romp/backend/test/support/server'
import { DAY, HOUR } from '@romp/shared'
import { expect, expectAccessible, test } from './support/fixtures'
import type { PhoneOptions } from './support/phone'

type Open = (user: null, path: string, options?: PhoneOptions) => Promise<Page>

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true })
const goTo = (page: Page, section: string) => page.getByRole('link', { name: section }).click()

async function signIn(page: Page, { email }: { email: string }) {
  await page.getByLabel('E-mail address').fill(email)
  await page.getByLabel('Password').fill(PASSWORD)
  await button(page, 'Sign in').click()
}

async function openConsole(server: TestServer, open: Open, section: string) {
  const page = await open(null, `/console/${section}`, { viewport: { width: 1200, height: 800 } })
  await signIn(page, await signUpAdmin(server))
  return page
}

/** Opens the dialog of the one action with this name, fills it in and confirms. */
async function act(page: Page, name: string, fill?: () => Promise<unknown>) {
  await button(page, name).click()
  await fill?.()
  await page.getByRole('alertdialog').getByRole('button', { name }).click()
}

test('a sitter applies, is verified in the console, and is paid out after a dispute', async ({
  server,
  phone,
}) => {
  const sitter = await server.signUp('Pat')
  const pat = await phone(sitter, '/app/provider-mode')
  await button(pat, 'Set up your profile').click()
  await pat.getByRole('checkbox', { name: 'Walk', exact: true }).click()
  await pat.getByLabel('Walk: price per walk').fill('40')
  const chooser = pat.waitForEvent('filechooser')
  await button(pat, 'Add photo').click()
  const buffer = await smallPhoto()
  await (await chooser).setFiles({ name: 'id.jpg', mimeType: 'image/jpeg', buffer })
  await button(pat, 'Save and apply').click()
  await expect(pat.getByText('In review')).toBeVisible()
  const owner = await signUpClient(server, sitter.id)
  await expect(owner.request()).rejects.toThrow()

  const ada = await openConsole(server, phone, 'providers')
  await expect(ada.getByAltText('Document 1')).toHaveJSProperty('naturalWidth', 64)
  await expectAccessible(ada)
  await act(ada, 'Verify')
  await expect(ada.getByRole('tab', { name: 'Verified 1' })).toBeVisible()
  await expect(pat.getByText('Owners near you can find and book you.')).toBeVisible()

  const booking = await owner.request({ inHours: 2 })
  await button(pat, 'Accept').click()
  await pat.getByRole('radio', { name: 'Earnings' }).click()
  await button(pat, 'Set up payouts').click()
  await expect(pat.getByText('Payouts are set up.')).toBeVisible()
  await expect(pat.getByTestId('earnings-held')).toContainText('$34.00')
  await server.pass(4 * HOUR)
  await owner.call('disputeBooking', { ...byId(booking), body: { reason: 'It was a short walk' } })
  await server.pass(3 * DAY)
  expect(await ledgerOf(server, booking)).toEqual({ charge: 4000 })

  await goTo(ada, 'Disputes')
  await act(ada, 'Settle', async () => {
    await ada.getByLabel('Outcome').selectOption('Partial refund')
    await ada.getByLabel('Refund, in dollars').fill('40')
  })
  await expect(ada.getByLabel('Refund, in dollars')).toHaveAttribute('aria-invalid', 'true')
  await expectAccessible(ada)
  await ada.getByLabel('Refund, in dollars').fill('10')
  await button(ada, 'Settle').click()
  await ada.getByRole('tab', { name: 'Settled 1' }).click()
  await expect(ada.getByText('$10.00 refund · $25.50 to the provider · $4.50 fee')).toBeVisible()

  await server.sweep()
  await expect(pat.getByTestId('earnings-paid')).toContainText('$25.50')
  await goTo(ada, 'Action log')
  await expect(ada.getByRole('heading', { level: 2 })).toHaveText([
    'Settled a dispute',
    'Verified a provider',
  ])
})

test('an imported clinic is claimed on the web, and the app shows the mark', async ({
  server,
  phone,
}) => {
  const ada = await openConsole(server, phone, 'import')
  const buffer = Buffer.from('name,lat,lng\nHazel Vets,40.72,-73.98\nNowhere,,\n')
  await ada.getByLabel('File').setInputFiles({ name: 'vets.csv', mimeType: 'text/csv', buffer })
  await button(ada, 'Preview').click()
  await expect(ada.getByRole('table', { name: 'Skipped rows' })).toContainText('Nowhere')
  await expectAccessible(ada)
  await act(ada, 'Import')
  await expect(ada.getByRole('heading', { name: 'Imported vets.csv' })).toBeVisible()

  const clinic = await phone(null, '/console/claim')
  await clinic.getByLabel('Name, address or city').fill('hazel')
  await button(clinic, 'Search').click()
  await act(clinic, 'Claim', async () => {
    await clinic.getByLabel('Your name').fill('Kim')
    await clinic.getByLabel('Work e-mail address').fill('desk@example.com')
    await clinic.getByLabel('Phone').fill('555 0100')
    await clinic.getByLabel('How can we check').fill('Call the desk')
    await expectAccessible(clinic)
  })
  await expect(clinic.getByText('We have your claim')).toBeVisible()

  await goTo(ada, 'Listing claims')
  await act(ada, 'Approve')
  await expect(ada.getByRole('tab', { name: 'Approved 1' })).toBeVisible()
  const owner = await server.signUp()
  const [listing] = (await owner.call('listPlaces', { query: { kind: 'vet' } })).items
  const sam = await phone(owner, `/app/places/${listing?.id}`)
  await expect(sam.getByText('The business has claimed this listing.')).toBeVisible()
})

test('a reported owner is suspended, let back in, and given a new password', async ({
  server,
  phone,
  allowedErrors,
}) => {
  const [author, reporter] = [await server.signUp('Rowan'), await server.signUp('Kim')]
  const post = await addPost(author, { caption: '<b>Puppies</b> for sale' })
  await reporter.call('addReport', {
    body: { targetType: 'post', targetId: post.id, reason: 'An advert' },
  })
  const visitor = await phone(null, '/console')
  await signIn(visitor, reporter)
  await expect(visitor.getByRole('alert')).toHaveText('This account is not an admin.')

  const ada = await openConsole(server, phone, 'reports')
  await expect(ada.getByText('<b>Puppies</b> for sale')).toBeVisible()
  await act(ada, 'Suspend')
  await ada.getByRole('tab', { name: 'Suspended 1' }).click()
  await act(ada, 'Lift suspension')
  await expect(ada.getByText('Suspension lifted')).toBeVisible()
  await expect(reporter.call('getPost', byId(post))).rejects.toMatchObject({ status: 404 })

  await goTo(ada, 'Accounts')
  await ada.getByLabel('Name or e-mail address').fill(author.email)
  await button(ada, 'Search').click()
  await expect(ada.getByRole('article')).toHaveCount(1)
  await act(ada, 'Make reset link')
  await visitor.goto(await ada.getByRole('textbox', { name: 'Reset link' }).inputValue())
  await visitor.getByLabel('New password for Rowan').fill('a whole new password')
  await expectAccessible(visitor)
  await button(visitor, 'Save password').click()
  await expect(visitor.getByText('Password saved')).toBeVisible()
  await server.call('signIn', { body: { email: author.email, password: 'a whole new password' } })

  allowedErrors.push(/status of 404/)
  await visitor.reload()
  await expect(visitor.getByText('This link has been used or has expired.')).toBeVisible()
  await button(ada, 'Close').click()
  await button(ada, 'Sign out').click()
  await expect(button(ada, 'Sign in')).toBeVisible()
})
