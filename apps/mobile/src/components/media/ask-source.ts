import type { MediaType } from '@romp/shared'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Video from 'lucide-react-native/icons/video'
import { showMenu } from '@/components/ui'
import type { Source } from '@/services/media/pick'
import { motion } from '@/theme'

const CAMERA = {
  photo: { label: 'Take a photo', icon: Camera },
  video: { label: 'Record a video', icon: Video },
}

export function askSource(types: MediaType[], open: (source: Source, types: MediaType[]) => void) {
  // iOS cannot present a picker while the menu is still closing.
  const later = (source: Source, chosen: MediaType[]) => () =>
    setTimeout(() => open(source, chosen), motion.slow)
  showMenu(`Add a ${types.join(' or ')}`, [
    { label: 'Choose from library', icon: Images, onPress: later('library', types) },
    ...types.map((type) => ({ ...CAMERA[type], onPress: later('camera', [type]) })),
  ])
}
