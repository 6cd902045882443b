import { Image } from 'expo-image'

/** Chat photos are among them. A browser's cache is out of reach, and there this does nothing. */
export const clearPictures = () =>
  Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()])
