import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { mediaUrl } from './media-url'

/** Opens the system's share sheet. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}

/** Hands one of our photos to another app, for people who cannot open a link to ours. */
export async function sharePhoto(url: string): Promise<void> {
  const target = new File(Paths.cache, 'shared-photo.jpg')
  const file = await File.downloadFileAsync(mediaUrl(url), target, { idempotent: true })
  await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' })
}
