import * as Linking from 'expo-linking'
import { SERVER_URL } from '@/services/server-address'

let forgotten = false

export const BASE_PATH: string | undefined = undefined

export const linkSource = {
  prefixes: [Linking.createURL('/'), `${SERVER_URL}/app`],
  getInitialURL: () => (forgotten ? null : Linking.getInitialURL()),
}

/** So that the next person to sign in starts at Home. */
export function forgetLink() {
  forgotten = true
}
