import { createStore, delMany, get, keys, set } from 'idb-keyval'
import type { DeviceFiles } from './picked-file'

const kept = createStore('romp-unsent', 'files')

/** A blob's address lasts only as long as the page, so each kept file gets one when first shown. */
const addresses = new Map<string, string>()

const blobAt = async (uri: string) => (await fetch(uri)).blob()

export const deviceFiles: DeviceFiles = {
  sizeOf: async (uri) => (await blobAt(uri)).size,
  appendTo: async (form, field, uri) => form.append(field, await blobAt(uri), field),
  async keep(name, uri) {
    await set(name, await blobAt(uri), kept)
    addresses.set(name, uri)
  },
  async uriOf(name) {
    const known = addresses.get(name)
    if (known) return known
    const blob = await get<Blob>(name, kept)
    if (!blob) throw new Error('There is no such file')
    const address = URL.createObjectURL(blob)
    addresses.set(name, address)
    return address
  },
  async remove(matches) {
    const names = (await keys<string>(kept)).filter(matches)
    for (const name of names) addresses.delete(name)
    await delMany(names, kept)
  },
}
