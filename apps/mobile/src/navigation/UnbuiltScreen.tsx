import { Screen } from '@/components/ui'

export const UnbuiltScreen = () => <Screen>{null}</Screen>
