import PawPrint from 'lucide-react-native/icons/paw-print'
import { useState } from 'react'
import { SearchResults } from '@/components/people/SearchResults'
import { EmptyState, Screen, SearchField } from '@/components/ui'
import { useDebounced } from '@/hooks/use-debounced'

export function SearchScreen() {
  const [typed, setTyped] = useState('')
  const q = useDebounced(typed.trim())
  return (
    <Screen>
      <SearchField autoFocus label="Search dogs and people" value={typed} onChangeText={setTyped} />
      {q === '' ? (
        <EmptyState
          icon={PawPrint}
          title="Find someone to follow"
          help="Type a dog's name, a breed or an owner's name."
        />
      ) : (
        <SearchResults q={q} />
      )}
    </Screen>
  )
}
