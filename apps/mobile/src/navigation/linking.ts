import type { LinkingOptions } from '@react-navigation/native'
import { BASE_PATH, linkSource } from './link-source'
import { screenNames, screenTable } from './screen-table'
import type { RootParams } from './types'

export const linking: LinkingOptions<RootParams> = {
  ...linkSource,
  config: {
    path: BASE_PATH,
    // A linked screen opens over the tabs, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Map: 'map', Services: 'services', Inbox: 'inbox', Profile: 'profile' },
      },
      ...Object.fromEntries(screenNames.map((name) => [name, screenTable[name].path])),
    },
  },
}
