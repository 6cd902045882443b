import { ProviderEditor } from '@/components/providers/ProviderEditor'
import { QueryView, Screen } from '@/components/ui'
import { useMyProvider } from '@/hooks/api/providers'

export function ProviderEditorScreen() {
  const mine = useMyProvider()
  if (mine.data) return <ProviderEditor profile={mine.data.profile} />
  return (
    <Screen>
      <QueryView query={mine}>{() => null}</QueryView>
    </Screen>
  )
}
