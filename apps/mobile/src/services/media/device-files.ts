import { Directory, File, Paths } from 'expo-file-system'
import type { DeviceFiles } from './picked-file'

declare global {
  interface FormData {
    /** React Native streams such a part from the disk. */
    append(field: string, file: { uri: string; name: string; type: string }): void
  }
}

/** The picker's copies lie in the cache, which the system may clear. iOS moves this on updates. */
const keptFolder = () => new Directory(Paths.document, 'unsent')

function existing(file: File): Promise<File> {
  return file.exists ? Promise.resolve(file) : Promise.reject(new Error('There is no such file'))
}

export const deviceFiles: DeviceFiles = {
  sizeOf: async (uri) => (await existing(new File(uri))).size,
  async appendTo(form, field, uri) {
    // A missing file would otherwise look like a lost connection, and be retried for ever.
    await existing(new File(uri))
    form.append(field, { uri, name: field, type: 'application/octet-stream' })
  },
  async keep(name, uri) {
    keptFolder().create({ idempotent: true })
    await new File(uri).copy(new File(keptFolder(), name))
  },
  uriOf: async (name) => (await existing(new File(keptFolder(), name))).uri,
  remove: (matches) =>
    new Promise((resolve) => {
      const files = keptFolder().exists ? keptFolder().list() : []
      for (const file of files) if (matches(file.name)) file.delete()
      resolve()
    }),
}
