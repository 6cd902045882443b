import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, themedStyles } from '@/theme'
import { Icon } from './Icon'
import { Picture } from './Picture'
import { Text } from './Text'

interface Props {
  name: string
  url?: string | null
  size?: number
  /** Without a photo, a dog shows a paw and a person their initials. */
  dog?: boolean
  /** Stands at the bottom right. */
  dot?: ReactNode
}

const initialsOf = (name: string) =>
  (name.match(/\S+/g) ?? [])
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase()

export function Avatar({ name, url, size = 40, dog, dot }: Props) {
  const styles = useStyles()
  const [brokenUrl, setBrokenUrl] = useState<string>()
  const letters = { fontSize: size * 0.38, lineHeight: size * 0.5 }
  return (
    <View style={{ width: size, height: size }}>
      <View aria-hidden style={styles.disc}>
        {url && url !== brokenUrl ? (
          <Picture
            url={url}
            alt=""
            style={StyleSheet.absoluteFill}
            onError={() => setBrokenUrl(url)}
          />
        ) : dog ? (
          <Icon icon={PawPrint} size={size / 2} color="link" />
        ) : (
          <Text bold allowFontScaling={false} style={letters}>
            {initialsOf(name)}
          </Text>
        )}
      </View>
      {!!dot && <View style={styles.dot}>{dot}</View>}
    </View>
  )
}

const useStyles = themedStyles((colors) => ({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tint,
  },
  dot: { position: 'absolute', right: -2, bottom: -2 },
}))
