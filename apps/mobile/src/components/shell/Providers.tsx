import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { OverlayHost } from '@/components/ui'
import { queryClient } from '@/services/query-client'
import { COLUMN_WIDTH, themedStyles } from '@/theme'

export function Providers({ children }: { children: ReactNode }) {
  const styles = useStyles()
  return (
    <GestureHandlerRootView style={styles.window}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <View role="main" style={styles.column}>
            {children}
            <OverlayHost />
          </View>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const useStyles = themedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.tint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}))
