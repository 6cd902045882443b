import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Stack, Text } from '@/components/ui'
import { radius, space, themedStyles, useTheme } from '@/theme'
import { MARK_PATH } from './mark'

export function Welcome({ title, help }: { title: string; help: string }) {
  const styles = useStyles()
  const { colors } = useTheme()
  return (
    <Stack gap="xs" align="center" style={styles.welcome}>
      <View aria-hidden style={styles.mark}>
        <Svg width={52} height={52} viewBox="0 0 100 100">
          <Path d={MARK_PATH} fill={colors.page} fillRule="evenodd" />
        </Svg>
      </View>
      <Text variant="hero" role="heading" center>
        {title}
      </Text>
      <Text color="textSecondary" center>
        {help}
      </Text>
    </Stack>
  )
}

const useStyles = themedStyles((colors) => ({
  welcome: { paddingTop: space.xl, paddingBottom: space.sm },
  mark: {
    padding: 10,
    marginBottom: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.primary,
  },
}))
