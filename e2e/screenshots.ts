// npm run screenshots -- [--out DIR] [--account N] [--width PX] [--city DIR] /app/map /app/inbox ...
import path from 'node:path'
import { parseArgs } from 'node:util'
import { openDemo } from './support/demo'
import { PHONE } from './support/device'
import { shoot } from './support/phone'

const SETTLE_MS = 3_000

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: 'test-results/screenshots' },
    account: { type: 'string', default: '0' },
    width: { type: 'string', default: String(PHONE.viewport.width) },
    city: { type: 'string' },
  },
})

const demo = await openDemo(...(values.city ? ['--city', values.city] : []))
try {
  const viewport = { ...PHONE.viewport, width: Number(values.width) }
  const { page } = await demo.phone(Number(values.account), '/health', { viewport })
  for (const address of positionals) {
    await page.goto(address)
    await page.waitForTimeout(SETTLE_MS)
    const name = path.join(values.out, address.slice(1).replace(/\W+/g, '-'))
    await shoot(page, name)
    console.log(`${name}-{light,dark}.png`)
  }
} finally {
  await demo.close()
}
