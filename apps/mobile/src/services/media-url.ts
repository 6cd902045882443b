import { SERVER_URL } from './server-address'

/** The server names its files by path. A file that is still on the device keeps its own address. */
export const mediaUrl = (url: string) => (url.startsWith('/') ? SERVER_URL + url : url)

/** A private file's signature changes with each answer, so caches key on its path. */
export const mediaCacheKey = (url: string) => (url.startsWith('/') ? url.split('?')[0] : undefined)
