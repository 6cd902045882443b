import Star from 'lucide-react-native/icons/star'
import { IconButton } from '@/components/ui'
import { useParkPreferences } from '@/hooks/api/saved-parks'

export function FavouriteButton({ placeId }: { placeId: string }) {
  const { preferences, change } = useParkPreferences(placeId)
  const { favourite } = preferences
  return (
    <IconButton
      icon={Star}
      label={favourite ? 'Remove from favourites' : 'Add to favourites'}
      color={favourite ? 'link' : 'text'}
      filled={favourite}
      onPress={() => change({ favourite: !favourite })}
    />
  )
}
