import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { QuestionBox } from '@/components/assistant/QuestionBox'
import { Transcript } from '@/components/assistant/Transcript'
import { useConversation } from '@/components/assistant/use-conversation'
import { DogChoice } from '@/components/premium/DogChoice'
import { confirm, IconButton, Screen } from '@/components/ui'
import { useMyDogs } from '@/hooks/api/dogs'
import { space } from '@/theme'

export function AssistantScreen() {
  const dogs = useMyDogs().data?.items ?? []
  const [chosen, setChosen] = useState<{ dogId: string | undefined }>()
  const dog = chosen ? dogs.find(({ id }) => id === chosen.dogId) : dogs[0]
  const conversation = useConversation(dog?.id)

  async function clear() {
    if (await confirm({ title: 'Delete this conversation?', confirmLabel: 'Delete', danger: true }))
      conversation.clear()
  }

  return (
    <Screen
      scroll={false}
      offline="Assistant needs a connection"
      actions={
        !!conversation.history.items?.length && (
          <IconButton icon={Trash} label="Delete conversation" onPress={() => void clear()} />
        )
      }
      footer={<QuestionBox ask={conversation.ask} busy={conversation.busy} />}
    >
      {dogs.length > 0 && (
        <View style={styles.dogs}>
          <DogChoice
            dogs={dogs}
            value={dog?.id}
            none="Any dog"
            onChange={(dogId) => setChosen({ dogId })}
          />
        </View>
      )}
      <Transcript key={dog?.id} conversation={conversation} dogName={dog?.name} />
    </Screen>
  )
}

const styles = StyleSheet.create({
  dogs: { paddingHorizontal: space.lg, paddingVertical: space.xs },
})
