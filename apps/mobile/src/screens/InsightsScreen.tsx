import ChartColumn from 'lucide-react-native/icons/chart-column'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState } from 'react'
import { DogChoice } from '@/components/premium/DogChoice'
import { DogInsights } from '@/components/premium/DogInsights'
import { EmptyState, QueryView, Screen } from '@/components/ui'
import { useMe } from '@/hooks/api/account'
import { useMyDogs } from '@/hooks/api/dogs'
import type { ScreenProps } from '@/navigation'

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const dogs = useMyDogs()
  const [dogId, setDogId] = useState<string>()

  if (!useMe().isPremium) {
    return (
      <Screen>
        <EmptyState
          icon={ChartColumn}
          title="Insights come with Premium"
          help="See your dog’s weekly visits, minutes at parks and most-visited parks. Past visits count too."
          action={{ label: 'See Premium', onPress: () => navigation.navigate('Premium') }}
        />
      </Screen>
    )
  }
  return (
    <Screen>
      <QueryView
        query={dogs}
        empty={
          <EmptyState
            icon={PawPrint}
            title="Add your dog first"
            help="Insights add up a dog’s park visits."
            action={{ label: 'Add a dog', onPress: () => navigation.navigate('DogForm', {}) }}
          />
        }
      >
        {({ items }) => {
          const dog = items.find(({ id }) => id === dogId) ?? items[0]
          return (
            <>
              <DogChoice dogs={items} value={dog?.id} onChange={setDogId} />
              {dog && <DogInsights dog={dog} />}
            </>
          )
        }}
      </QueryView>
    </Screen>
  )
}
