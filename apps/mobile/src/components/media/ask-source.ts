import type { MediaType } from '@romp/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'
import { showMenu } from '@/components/ui'
import type { Source } from '@/services/media/pick'

const CAMERA = {
  photo: { label: 'Take a photo', icon: Camera },
  video: { label: 'Record a video', icon: Video },
}

export function askSource(types: MediaType[], open: (source: Source, types: MediaType[]) => void) {
  showMenu(`Add a ${types.join(' or ')}`, [
    { label: 'Choose from library', icon: Images, onPress: () => open('library', types) },
    ...types.map((type) => ({ ...CAMERA[type], onPress: () => open('camera', [type]) })),
  ])
}
