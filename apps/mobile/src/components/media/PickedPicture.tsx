import type { ImageProps } from 'expo-image'
import ImageIcon from 'lucide-react-native/icons/image'
import { useEffect, useState } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon, Picture } from '@/components/ui'
import type { PickedFile } from '@/services/media'
import { currentUri } from '@/services/media/kept-files'
import { themedStyles } from '@/theme'

interface Props extends Pick<ImageProps, 'contentFit'> {
  file: PickedFile
  style?: StyleProp<ViewStyle>
}

/** A file on the device. An icon stands in for one that it cannot draw, such as HEIC in Chrome. */
export function PickedPicture({ file, contentFit, style }: Props) {
  const styles = useStyles()
  const uri = file.type === 'video' ? file.frameUri : file.uri
  const [found, setFound] = useState<{ uri: string; url: string }>()
  useEffect(() => {
    if (!uri) return
    currentUri(uri).then(
      (url) => setFound({ uri, url }),
      () => setFound(undefined),
    )
  }, [uri])
  return (
    <View style={[styles.frame, style]}>
      {found && found.uri === uri ? (
        <Picture
          url={found.url}
          alt=""
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
          onError={() => setFound(undefined)}
        />
      ) : (
        <Icon icon={ImageIcon} size={28} color="textSecondary" />
      )}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
}))
