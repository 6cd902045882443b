import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { CardList } from '@/components/bookings/CardList'
import { ProviderCard } from '@/components/providers/ProviderCard'
import { ProviderFilters, type ProviderSearch } from '@/components/providers/ProviderFilters'
import { ServiceLinks } from '@/components/providers/ServiceLinks'
import { EmptyState, Screen, Section } from '@/components/ui'
import { usePages } from '@/hooks/api'
import { useMe } from '@/hooks/api/account'

export function ServicesScreen() {
  const [search, setSearch] = useState<ProviderSearch>({})
  const isFiltered = Object.values(search).some((value) => value !== undefined)
  // From home, not from where the phone is: that is where a sitter has to come.
  const { homeLat, homeLng } = useMe()
  const query = { ...search, lat: homeLat ?? undefined, lng: homeLng ?? undefined }
  const providers = usePages('searchProviders', { query }, { persist: !isFiltered })

  const empty = isFiltered ? (
    <EmptyState
      icon={SearchX}
      title="Nobody matches"
      help="Try another service or a wider distance."
      action={{ label: 'Clear filters', variant: 'tinted', onPress: () => setSearch({}) }}
    />
  ) : (
    <EmptyState
      icon={SearchX}
      title="No sitters or trainers yet"
      help="They show here once one near your home is verified."
    />
  )
  return (
    <Screen scroll={false}>
      <CardList
        query={providers}
        header={
          <>
            <ServiceLinks />
            <Section title="Verified near your home">
              <ProviderFilters value={search} onChange={setSearch} />
            </Section>
          </>
        }
        keyOf={({ userId }) => userId}
        renderCard={(provider) => <ProviderCard provider={provider} service={search.service} />}
        empty={empty}
      />
    </Screen>
  )
}
