export const BASE_PATH = 'app'

export const linkSource = { prefixes: [] }

/** So that the next person to sign in starts at Home. */
export function forgetLink() {
  window.history.replaceState(null, '', `/${BASE_PATH}/`)
}
