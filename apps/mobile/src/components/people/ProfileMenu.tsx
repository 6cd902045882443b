import type { FollowTarget, Person } from '@romp/shared'
import Ban from 'lucide-react-native/icons/ban'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Flag from 'lucide-react-native/icons/flag'
import { useState } from 'react'
import { ReportSheet } from '@/components/chat/ReportSheet'
import { IconButton, showMenu } from '@/components/ui'
import { useAppNavigation } from '@/navigation'
import { blockPerson } from './block-person'

interface Props {
  name: string
  target: FollowTarget
  /** The person, or the dog's owner. */
  person: Person
}

export function ProfileMenu({ name, target, person }: Props) {
  const navigation = useAppNavigation()
  const [reporting, setReporting] = useState(false)
  const open = () =>
    showMenu(name, [
      { label: 'Report', icon: Flag, onPress: () => setReporting(true) },
      {
        label: `Block ${person.displayName}`,
        icon: Ban,
        danger: true,
        // Every screen on the way here may be about the same person.
        onPress: async () => (await blockPerson(person)) && navigation.popToTop(),
      },
    ])
  return (
    <>
      <IconButton icon={Ellipsis} label="More" onPress={open} />
      <ReportSheet target={reporting ? target : null} onClose={() => setReporting(false)} />
    </>
  )
}
