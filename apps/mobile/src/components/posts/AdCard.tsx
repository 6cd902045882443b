import { PRODUCT_NAME } from '@romp/shared'
import Footprints from 'lucide-react-native/icons/footprints'
import LifeBuoy from 'lucide-react-native/icons/life-buoy'
import Star from 'lucide-react-native/icons/star'
import { Button, Card, Icon, Row, Stack, Text } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { themedStyles } from '@/theme'

type Navigation = ReturnType<typeof useAppNavigation>

const ADS = [
  {
    icon: Star,
    title: 'A feed without ads',
    text: 'Premium also brings activity insights and priority booking.',
    label: 'See Premium',
    open: (navigation: Navigation) => navigation.navigate('Premium'),
  },
  {
    icon: Footprints,
    title: 'Away for the day?',
    text: 'Book a verified sitter near you for a walk, a visit or a stay.',
    label: 'Find a sitter',
    open: (navigation: Navigation) => navigation.navigate('Tabs', { screen: 'Services' }),
  },
  {
    icon: LifeBuoy,
    title: 'Help a dog get home',
    text: 'See which dogs are missing near you before your next walk.',
    label: 'Open the Rescue hub',
    open: (navigation: Navigation) => navigation.navigate('Rescue'),
  },
] as const

/** Our own cards, in turn. There is no ad network, and nothing is tracked. */
export function AdCard({ adNo }: { adNo: number }) {
  const styles = useStyles()
  const navigation = useAppNavigation()
  const { icon, title, text, label, open } = ADS[adNo % ADS.length] ?? ADS[0]
  return (
    <Card testID="ad-card" style={styles.card}>
      <Text variant="caption" bold color="textSecondary">
        Ad · From {PRODUCT_NAME}
      </Text>
      <Row gap="md">
        <Icon icon={icon} size={28} color="link" />
        <Stack grow gap="none">
          <Text bold>{title}</Text>
          <Text variant="small">{text}</Text>
        </Stack>
      </Row>
      <Button compact variant="outline" label={label} onPress={() => open(navigation)} />
    </Card>
  )
}

const useStyles = themedStyles((colors) => ({ card: { backgroundColor: colors.tint } }))
