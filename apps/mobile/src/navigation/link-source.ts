import * as Linking from 'expo-linking'
import { SERVER_URL } from '@/services/server-address'

let waiting: Promise<string | null> = Linking.getInitialURL()

// Navigation hears links only once somebody is signed in, so one that comes sooner is kept here.
Linking.addEventListener('url', ({ url }) => {
  waiting = Promise.resolve(url)
})

export const BASE_PATH: string | undefined = undefined

export const linkSource = {
  prefixes: [Linking.createURL('/'), `${SERVER_URL}/app`],
  getInitialURL: () => waiting,
}

/** So that the next person to sign in starts at Home. */
export function forgetLink() {
  waiting = Promise.resolve(null)
}
