import { AppState, Image } from 'react-native'

AppState.currentState = 'active'
Image.getSizeWithHeaders = jest.fn(() => Promise.resolve({ width: 400, height: 300 }))
