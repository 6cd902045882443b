import type { Banners } from './banner-types'

/** A browser gets the app's own banner. */
export const banners: Banners = {
  register: () => Promise.resolve(null),
  show: () => Promise.resolve(false),
  onTap: () => () => undefined,
  clear: () => undefined,
}
