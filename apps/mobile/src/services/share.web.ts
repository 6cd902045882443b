import { mediaUrl } from './media-url'

/** Opens the browser's share sheet, or copies the text where there is none. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (typeof navigator.share === 'function') {
    // Closing the sheet rejects, and is no failure.
    await navigator.share({ text }).catch(() => undefined)
    return 'shared'
  }
  await navigator.clipboard.writeText(text)
  return 'copied'
}

/** A browser saves the photo instead. */
export function sharePhoto(url: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: mediaUrl(url), download: 'photo.jpg' }).click()
  return Promise.resolve()
}
