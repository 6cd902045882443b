// A thread inherits no TypeScript loader from tsx, Vitest or Playwright, so it registers its own.
import { register } from 'tsx/esm/api'

register()
await import(process.argv[2])
