import type { RouteName } from '@romp/shared'
import { slotIn } from '../support/bookings'
import type { TestServer } from '../support/server'
import { once, type World } from './world'

export interface Rule {
  /**
   * - `public`: anyone, signed in or not.
   * - `own`: any account. It names no record, so it can only reach the caller's own.
   * - `shared`: any account, even when it names somebody else's record.
   * - `private`: only `rightful` and whoever else the record belongs to.
   * - `admin`: admins only.
   */
  who: 'public' | 'own' | 'shared' | 'private' | 'admin'
  rightful?: 'owner' | 'provider'
  params?: object
  query?: object
  body?: object
}

type Parts = Pick<Rule, 'params' | 'query' | 'body'>

const all = <Name extends RouteName>(who: Rule['who'], names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, { who }])) as Record<Name, Rule>

const shared = (parts: Parts): Rule => ({ who: 'shared', ...parts })
const owners = (parts: Parts): Rule => ({ who: 'private', rightful: 'owner', ...parts })
const providers = (parts: Parts): Rule => ({ who: 'private', rightful: 'provider', ...parts })
const on = (id: string | undefined, body?: object) => ({ params: { id }, body })

const AREA = { west: -74.1, south: 40.6, east: -73.9, north: 40.8 }

/** Who may call each route, written apart from the contract so that each checks the other. */
export function accessRules(server: TestServer, { ids }: World): Record<RouteName, Rule> {
  const theOwner = { params: { targetType: 'user', targetId: ids.owner } }
  const theProvider = { params: { userId: ids.provider } }
  const session = { service: 'session', ...slotIn(server, 200) }

  return {
    ...all('public', ['getServerInfo', 'signInAsSample', 'signUp', 'signIn', 'getBasemap']),
    ...all('public', ['checkResetLink', 'resetPassword', 'searchListings', 'claimListing']),

    ...all('admin', ['countWaiting', 'listAdminActions', 'previewImport', 'importPlaces']),
    ...all('admin', ['listProviderApplications', 'verifyProvider', 'rejectProvider']),
    ...all('admin', ['listDisputes', 'resolveDispute', 'listReports', 'resolveReport']),
    ...all('admin', ['listSupportQueue', 'answerTicket', 'closeTicket']),
    ...all('admin', ['listAddedParks', 'keepAddedPark', 'removeAddedPark']),
    ...all('admin', ['listAccounts', 'suspendAccount', 'reinstateAccount', 'makeResetLink']),
    ...all('admin', ['listClaims', 'approveClaim', 'rejectClaim']),

    ...all('own', ['signOut', 'changePassword', 'getMe', 'updateMe', 'deleteMe']),
    ...all('own', ['listMyDogs', 'addDog', 'listBlocked', 'listNotifications', 'uploadMedia']),
    ...all('own', ['listPlaces', 'addPark', 'listCities', 'listMyCheckIns', 'listSavedParks']),
    ...all('own', ['listThreads', 'listThreadHighlights', 'getFeed', 'listStories']),
    ...all('own', ['searchProviders', 'getMyProvider', 'saveMyProvider', 'setUpPayouts']),
    ...all('own', ['listBookingRequests', 'listEarnings', 'listBookings']),
    ...all('own', ['addLostReport', 'listLostReports', 'listMyLostReports']),
    ...all('own', ['getSubscription', 'subscribe', 'restoreSubscription', 'cancelSubscription']),
    ...all('own', ['getQuestionAllowance', 'addTicket', 'listMyTickets']),

    updateDog: owners(on(ids.dog, { name: 'Rex' })),
    deleteDog: owners(on(ids.dog)),
    getInsights: owners(on(ids.dog)),
    getUser: shared(on(ids.owner)),
    getDog: shared(on(ids.dog)),
    searchPeople: shared({ query: { q: 'Sam' } }),
    follow: shared(theOwner),
    unfollow: shared(theOwner),
    listFollowers: shared(theOwner),
    block: shared(theProvider),
    unblock: shared(theProvider),
    readNotifications: shared({ body: { ids: [ids.notification] } }),

    getPlace: shared(on(ids.park)),
    getPins: shared({ query: { ...AREA, kind: 'park' } }),
    getHeat: shared({ query: AREA }),
    getUsualHeat: shared({ query: { ...AREA, weekday: 1 } }),
    getRoster: shared(on(ids.park)),
    listPastVisits: shared(on(ids.park)),
    getUsualWeek: shared(on(ids.park)),
    savePark: shared(on(ids.park, { favourite: true })),
    checkIn: owners({
      body: { ...once(), placeId: ids.park, dogIds: [ids.dog], audience: 'anonymous' },
    }),
    changeAudience: owners(on(ids.checkIn, { audience: 'friends' })),
    leave: owners(on(ids.checkIn)),

    openThread: shared({ body: { userId: ids.owner } }),
    listMessages: owners(on(ids.thread)),
    sendMessage: owners(on(ids.thread, { ...once(), body: 'Hello' })),
    readThread: owners(on(ids.thread, { seq: 1 })),
    editMessage: owners(on(ids.message, { body: 'Changed' })),
    deleteMessage: owners(on(ids.message)),

    addPost: owners({ body: { ...once(), caption: 'My dog', dogId: ids.dog } }),
    getPost: shared(on(ids.post)),
    updatePost: owners(on(ids.post, { caption: 'Changed' })),
    deletePost: owners(on(ids.post)),
    listDogPosts: shared(on(ids.dog)),
    getParkPosts: shared(on(ids.park)),
    likePost: shared(on(ids.post)),
    unlikePost: shared(on(ids.post)),
    listComments: shared(on(ids.post)),
    addComment: shared(on(ids.post, { ...once(), body: 'Good dog' })),
    updateComment: owners(on(ids.comment, { body: 'Changed' })),
    deleteComment: owners(on(ids.comment)),
    getDogStories: shared(on(ids.dog)),
    addStory: owners({ body: { ...once(), dogId: ids.dog, media: ids.upload } }),
    seeStory: shared(on(ids.story)),
    deleteStory: owners(on(ids.story)),
    addReport: providers({
      body: { targetType: 'message', targetId: ids.message, reason: 'Rude' },
    }),

    getProvider: shared(theProvider),
    listProviderReviews: shared(theProvider),
    quoteBooking: shared({ ...theProvider, query: session }),
    requestBooking: owners({
      body: { ...once(), ...session, providerId: ids.provider, dogId: ids.dog },
    }),
    getBooking: owners(on(ids.booking)),
    acceptBooking: providers(on(ids.booking)),
    declineBooking: providers(on(ids.booking)),
    payBooking: owners(on(ids.booking)),
    cancelBooking: owners(on(ids.booking, {})),
    disputeBooking: owners(on(ids.booking, { reason: 'Late' })),
    reviewBooking: owners(on(ids.booking, { stars: 1 })),
    scheduleSession: owners(on(ids.booking, slotIn(server, 300))),
    removeSession: owners({ params: { id: ids.booking, slotId: ids.slot } }),

    getLostReport: shared(on(ids.lostReport)),
    updateLostReport: owners(on(ids.lostReport, { state: 'reunited' })),
    deleteLostReport: owners(on(ids.lostReport)),

    askAssistant: owners({ body: { dogId: ids.dog, text: 'How much exercise?' } }),
    listAssistantMessages: shared({ query: { dogId: ids.dog } }),
    clearAssistantMessages: shared({ query: { dogId: ids.dog } }),
  }
}
