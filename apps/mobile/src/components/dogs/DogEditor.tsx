import type { OwnDog } from '@romp/shared'
import Trash from 'lucide-react-native/icons/trash'
import {
  Button,
  confirm,
  FormError,
  Screen,
  toast,
  toastError,
  useDiscardGuard,
} from '@/components/ui'
import { deleteDog } from '@/hooks/api/dogs'
import { useAppNavigation } from '@/navigation'
import { DogBasics, DogDetails } from './DogFields'
import { useDogForm } from './use-dog-form'

export function DogEditor({ dog }: { dog?: OwnDog }) {
  const navigation = useAppNavigation()
  const form = useDogForm(dog, () => {
    release()
    navigation.goBack()
  })
  const release = useDiscardGuard(form.dirty)

  async function remove({ id, name }: OwnDog) {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message: `This deletes ${name}'s profile, stories and park visits, and cannot be undone.`,
      confirmLabel: 'Delete',
      danger: true,
    })
    if (!agreed) return
    await deleteDog(id, () => {
      release()
      navigation.popToTop()
    })
    toast(`${name} was deleted`)
  }

  return (
    <Screen
      title={dog ? `Edit ${dog.name}` : 'Add a dog'}
      offline="Saving needs a connection"
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label={dog ? 'Save' : 'Add dog'}
            busy={form.busy}
            disabled={form.uploading}
            onPress={form.submit}
          />
        </>
      }
    >
      <DogBasics form={form} />
      <DogDetails form={form} />
      {dog && (
        <Button
          variant="ghost"
          icon={Trash}
          label="Delete this dog"
          onPress={() => void remove(dog).catch(toastError)}
        />
      )}
    </Screen>
  )
}
