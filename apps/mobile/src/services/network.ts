import NetInfo from '@react-native-community/netinfo'
import { stopperOf } from '@/lib/listeners'
import { onForegroundChange } from './foreground'

// By default NetInfo probes a third party's server, and only ours may be contacted.
NetInfo.configure({ reachabilityShouldRun: () => false })

export function watchNetwork(onChange: (online: boolean) => void) {
  return stopperOf([
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false)),
    // iOS does not tell a suspended app that the network came back, so it would stay offline.
    onForegroundChange((foreground) => void (foreground && NetInfo.refresh())),
  ])
}
