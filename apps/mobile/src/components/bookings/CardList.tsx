import type { ComponentProps, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { PagedList, Stack } from '@/components/ui'
import { space } from '@/theme'

interface Props<Item> extends Pick<ComponentProps<typeof PagedList<Item>>, 'query' | 'empty'> {
  header: ReactNode
  keyOf: (item: Item) => string
  renderCard: (item: Item) => ReactElement
}

/** Pages of cards, under a header that scrolls with them. */
export function CardList<Item>({ header, keyOf, renderCard, ...list }: Props<Item>) {
  return (
    <PagedList
      {...list}
      ListHeaderComponent={
        <Stack gap="lg" padding="lg">
          {header}
        </Stack>
      }
      keyExtractor={keyOf}
      renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
    />
  )
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg, paddingBottom: space.lg },
})
