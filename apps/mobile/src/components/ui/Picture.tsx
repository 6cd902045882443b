import { Image, type ImageProps } from 'expo-image'
import { mediaCacheKey, mediaUrl } from '@/services/media-url'
import { useTheme } from '@/theme'

interface Props extends Omit<ImageProps, 'source' | 'alt'> {
  /** A path on our server, or a file on the device. */
  url: string
  /** Empty for decoration. */
  alt: string
}

export function Picture({ url, alt, style, ...rest }: Props) {
  const { colors } = useTheme()
  const cacheKey = mediaCacheKey(url)
  return (
    <Image
      contentFit="cover"
      recyclingKey={cacheKey}
      accessibilityLabel={alt}
      accessible={alt !== ''}
      {...rest}
      source={{ uri: mediaUrl(url), cacheKey }}
      style={[{ backgroundColor: colors.tint }, style]}
    />
  )
}
