import { PASSWORD } from '@romp/backend/test/support/server'
import type { Page } from '@playwright/test'
import { expect, expectAccessible, test } from './support/fixtures'

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click()

async function signIn(page: Page, email: string, password: string, button = 'Sign in') {
  await page.getByLabel('E-mail').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await press(page, button)
}

test('acceptance check 1: new user onboarding', async ({ phone }) => {
  const page = await phone(null)
  await press(page, /Create an account/)
  await expectAccessible(page)
  await signIn(page, 'sam@example.com', PASSWORD, 'Create account')

  await page.getByLabel('Your name').fill('Sam')
  await page.getByLabel('Search for your city').fill('portland')
  await press(page, /Portland, (OR|Oregon)/)
  await expectAccessible(page)
  await press(page, 'Continue')
  await press(page, 'Skip for now')

  await expect(page.getByText('Follow dogs or post a visit')).toBeVisible()
  await page.reload()
  await expect(page.getByText('Follow dogs or post a visit')).toBeVisible()
})

test('a 401 returns to Sign-in, and a waiting write goes once the same account is back', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 401/, /ERR_INTERNET_DISCONNECTED/, /WebSocket/)
  const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
  const page = await phone(sam, `/app/people/${kim.id}`)
  await expect(page.getByText('0 followers')).toBeVisible()
  await page.context().setOffline(true)
  await press(page, 'Follow')
  await expect(page.getByText('1 follower')).toBeVisible()

  await sam.call('signOut')
  await page.context().setOffline(false)
  await expect(page.getByText('You were signed out')).toBeVisible()
  await signIn(page, sam.email, PASSWORD)

  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible()
  await expect
    .poll(() => kim.call('getUser', { params: { id: kim.id } }))
    .toMatchObject({ followerCount: 1 })
})

test('an owner adds, edits and deletes a dog, and is asked before losing typed text', async ({
  server,
  phone,
}) => {
  const sam = await server.signUp('Sam')
  const page = await phone(sam, '/app/profile')
  await press(page, /Add a dog/)
  await page.getByLabel("Dog's name").fill('Biscuit')
  await press(page, 'Back')
  await press(page, 'Keep editing')
  await page.getByLabel('Breed').fill('Beagle')
  await page.getByRole('radio', { name: 'Needs space' }).click()
  await expectAccessible(page)
  await press(page, 'Add dog')

  await press(page, /Biscuit/)
  await expect(page.getByText('Needs space')).toBeVisible()
  await press(page, 'Edit')
  await page.getByLabel('Notes').fill('No chicken')
  await press(page, 'Save')
  await expect(page.getByText('Your private notes')).toBeVisible()

  await press(page, 'Edit')
  await press(page, 'Delete this dog')
  await press(page, 'Delete')
  await expect(page.getByText('You need one to check in')).toBeVisible()
  expect((await sam.call('listMyDogs')).items).toEqual([])
})

test("a block closes the other person's open screen, and Settings lifts it", async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 404/)
  const [sam, kim] = await Promise.all([server.signUp('Sam'), server.signUp('Kim')])
  await kim.addDog('Waffle')
  const [mine, theirs] = await Promise.all([
    phone(sam, '/app/search'),
    phone(kim, `/app/people/${sam.id}`),
  ])
  await expect(theirs.getByText('0 followers')).toBeVisible()
  await mine.getByLabel('Search dogs and people').fill('waf')
  await press(mine, /Waffle/)
  await press(mine, 'More')
  await press(mine, 'Block Kim')
  await press(mine, 'Block')
  await expect(theirs.getByText('Not available')).toBeVisible()

  await mine.getByRole('tab', { name: 'Profile' }).click()
  await press(mine, 'Settings')
  await expectAccessible(mine)
  await press(mine, 'Blocked people')
  await press(mine, 'Unblock Kim')
  await expect(theirs.getByText('0 followers')).toBeVisible()
})

test('deleting the account leaves nothing of it in the browser', async ({
  server,
  phone,
  allowedErrors,
}) => {
  allowedErrors.push(/status of 401/)
  const sam = await server.signUp('Sam')
  const page = await phone(sam, '/app/settings')
  const stored = () => page.evaluate(() => JSON.stringify(localStorage))
  await expect.poll(stored).toContain(sam.email)
  await press(page, 'Delete account')
  await press(page, 'Delete my account')

  await expect(page.getByText('Your account was deleted')).toBeVisible()
  expect(await stored()).not.toMatch(new RegExp(`${sam.id}|${sam.token}`))
  await expect(sam.call('getMe')).rejects.toMatchObject({ status: 401 })
})
