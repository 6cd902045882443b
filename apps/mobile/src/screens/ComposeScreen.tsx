import { ComposeFields, ComposeFooter } from '@/components/compose/ComposeFields'
import { useComposeForm } from '@/components/compose/use-compose-form'
import { Screen } from '@/components/ui'
import type { ScreenProps } from '@/navigation'

export function ComposeScreen({ navigation, route }: ScreenProps<'Compose'>) {
  const form = useComposeForm(route.params, () => navigation.popTo('Tabs', { screen: 'Home' }))
  return (
    <Screen
      offline="Offline · your post will wait to be sent"
      footer={<ComposeFooter form={form} />}
    >
      <ComposeFields form={form} />
    </Screen>
  )
}
