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
