import { getRandomValues } from 'expo-crypto'

// Hermes has no Web Crypto, and uuid needs this part of it.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } })
