import { Feed } from '@/components/posts/Feed'
import { PostActionsHost } from '@/components/posts/PostActionsHost'
import { Screen } from '@/components/ui'

export function HomeScreen() {
  return (
    <Screen scroll={false}>
      <PostActionsHost>
        <Feed />
      </PostActionsHost>
    </Screen>
  )
}
