import type { AssistantMessage, LostReport, SubscriptionStatus } from '@romp/shared'
import { screen, userEvent, waitFor } from '@testing-library/react-native'
import { Share } from 'react-native'
import { ApiError } from '@/services/api-error'
import { renderScreen, setOnline } from '../../test/render-screen'
import { aDog, anAccount, idOf, listOf, NOW } from '../../test/samples'
import { AssistantScreen } from './AssistantScreen'
import { InsightsScreen } from './InsightsScreen'
import { LostReportFormScreen } from './LostReportFormScreen'
import { LostReportScreen } from './LostReportScreen'
import { PremiumScreen } from './PremiumScreen'

const press = async (name: string) => userEvent.press(await screen.findByRole('button', { name }))

const report: LostReport = {
  id: idOf(7),
  posterId: idOf(1),
  poster: { id: idOf(1), displayName: 'Sam', avatarUrl: null },
  type: 'lost',
  dogName: 'Biscuit',
  breed: 'Beagle',
  description: 'Red collar',
  photos: ['/media/a.jpg'],
  lastSeenLat: 40.73,
  lastSeenLng: -73.98,
  lastSeenAt: NOW,
  state: 'open',
  createdAt: NOW,
  closesAt: '2027-04-30T15:00:00.000Z',
}

test('"My dog is missing" fills the form in, with a pin that does not give away the home', async () => {
  const dog = aDog({ photoUrl: '/media/a.jpg' })
  const { server } = await renderScreen(LostReportFormScreen, {
    params: { dogId: dog.id },
    me: anAccount({ homeLat: 40.72612, homeLng: -73.98134 }),
    answers: { listMyDogs: listOf(dog), addLostReport: report },
  })
  await press('Post and alert neighbours')
  await waitFor(() => expect(server.callsTo('addLostReport')).toHaveLength(1))
  expect(server.callsTo('addLostReport')[0]?.body).toMatchObject({
    type: 'lost',
    dogName: 'Biscuit',
    breed: 'Beagle',
    photos: ['/media/a.jpg'],
    lastSeenLat: 40.726,
    lastSeenLng: -73.981,
    lastSeenAt: NOW,
  })
})

test('the poster shares a report and marks it reunited', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await renderScreen(LostReportScreen, {
    params: { reportId: report.id },
    answers: { getLostReport: report, updateLostReport: { ...report, state: 'reunited' } },
  })
  await press('Share')
  expect(share.mock.calls[0]?.[0].message).toMatch(
    new RegExp(`Lost dog: Biscuit[^]*/rescue/${report.id}`),
  )
  await press('Mark reunited')
  expect(await screen.findByText('Reunited')).toBeOnTheScreen()
})

describe('the assistant', () => {
  const answers = {
    listMyDogs: listOf(aDog()),
    listAssistantMessages: listOf<AssistantMessage>(),
    listPlaces: listOf<never>(),
    getQuestionAllowance: { limit: 30, left: 30, resetsAt: NOW },
  }
  async function ask(text: string) {
    await userEvent.paste(screen.getByLabelText('Your question'), text)
    await press('Send')
  }

  test('keeps a question offline, but gives emergency advice', async () => {
    const { server } = await renderScreen(AssistantScreen, { answers })
    await screen.findByText('Ask about Biscuit')
    await setOnline(false)
    expect(screen.getByText('Assistant needs a connection')).toBeOnTheScreen()
    await ask('How do I trim nails?')
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('How do I trim nails?')
    expect(server.callsTo('askAssistant')).toEqual([])
    await ask('He ate rat poison')
    expect(await screen.findByText('Contact a vet now')).toBeOnTheScreen()
  })

  test('retries a failed question as the same question', async () => {
    const askAssistant = () => {
      throw new ApiError('unavailable', 'No answer')
    }
    const { server } = await renderScreen(AssistantScreen, {
      answers: { ...answers, askAssistant },
    })
    await screen.findByText('Ask about Biscuit')
    await ask('Fleas?')
    await press('Retry')
    await waitFor(() => expect(server.callsTo('askAssistant')).toHaveLength(2))
    const [first, second] = server.callsTo('askAssistant')
    expect(second?.body).toEqual(first?.body)
    expect(first?.body).toMatchObject({ dogId: aDog().id, text: 'Fleas?' })
  })
})

describe('premium', () => {
  const none: SubscriptionStatus = {
    state: 'none',
    isPremium: false,
    periodEnd: null,
    founderNo: null,
    charter: false,
    foundersLeft: 950,
    charterLeft: 50,
    priceCents: 499,
    billing: 'local',
  }

  test('is cancelled through Manage, and says that no money moves', async () => {
    const bought = { ...none, isPremium: true, periodEnd: NOW, founderNo: 51, charter: true }
    await renderScreen(PremiumScreen, {
      answers: {
        getSubscription: () => ({ ...bought, state: 'renewing' }),
        cancelSubscription: { ...bought, state: 'ending' },
      },
    })
    expect(await screen.findByText('Charter Founder #51')).toBeOnTheScreen()
    expect(screen.getByText(/no money moves/)).toBeOnTheScreen()
    await press('Manage')
    await press('Cancel Premium')
    expect(await screen.findByText(/Your perks last until/)).toBeOnTheScreen()
  })

  test('is not offered by a server that takes no payments', async () => {
    await renderScreen(PremiumScreen, { answers: { getSubscription: { ...none, billing: null } } })
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeDisabled()
  })

  test('shows Insights as charts that a screen reader can read', async () => {
    const activity = { visits: 2, minutes: 95 }
    await renderScreen(InsightsScreen, {
      me: anAccount({ isPremium: true }),
      answers: {
        listMyDogs: listOf(aDog()),
        getInsights: {
          weeks: [{ start: '2027-03-01', ...activity }],
          parks: [{ id: 'test:elm', name: 'Elm', ...activity }],
        },
      },
    })
    expect(await screen.findByLabelText('Week of Mar 1: 2 visits')).toBeOnTheScreen()
    expect(screen.getByLabelText('Week of Mar 1: 95 minutes')).toBeOnTheScreen()
  })
})
