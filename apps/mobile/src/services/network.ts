import NetInfo from '@react-native-community/netinfo'

// By default NetInfo probes a third party's server, and only ours may be contacted.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const watchNetwork = (onChange: (online: boolean) => void) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false))
