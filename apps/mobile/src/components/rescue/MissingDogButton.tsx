import type { Dog } from '@romp/shared'
import Siren from 'lucide-react-native/icons/siren'
import { Button } from '@/components/ui'
import { useAppNavigation } from '@/navigation'

export function MissingDogButton({ dog }: { dog: Dog }) {
  const navigation = useAppNavigation()
  return (
    <Button
      variant="outline"
      icon={Siren}
      label="My dog is missing"
      onPress={() => navigation.navigate('LostReportForm', { dogId: dog.id })}
    />
  )
}
