import { z } from 'zod'

/** A phone build learns where its server is when it is bundled. */
export const SERVER_URL = z
  .url('EXPO_PUBLIC_SERVER_URL must be an address such as https://romp.example')
  .default('http://localhost:3000')
  .parse(process.env.EXPO_PUBLIC_SERVER_URL || undefined)
  .replace(/\/+$/, '')
