import { getRandomValues } from 'expo-crypto'
import { withLongOffset } from '@/lib/long-offset'

// Hermes has no Web Crypto, and uuid needs this part of it.
if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } })

Intl.DateTimeFormat = withLongOffset(Intl.DateTimeFormat)
