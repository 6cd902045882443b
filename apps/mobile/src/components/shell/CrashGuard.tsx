import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { Component, type ReactNode } from 'react'
import { EmptyState, Stack } from '@/components/ui'
import { forgetLink } from '@/navigation/link-source'
import { queryClient } from '@/services/query-client'

/** Offers a way back when a screen throws, where React would leave the window blank. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { crashed: false }

  static getDerivedStateFromError = () => ({ crashed: true })

  // The link or a cached answer may be the cause, so neither is used again.
  private readonly restart = () => {
    forgetLink()
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'getMe' })
    this.setState({ crashed: false })
  }

  override render() {
    if (!this.state.crashed) return this.props.children
    return (
      <Stack grow justify="center">
        <EmptyState
          icon={CircleAlert}
          title="Something went wrong"
          help="Anything waiting to be sent is safe."
          action={{ label: 'Start again', onPress: this.restart }}
        />
      </Stack>
    )
  }
}
