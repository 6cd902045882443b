import { once } from 'node:events'
import { createServer } from 'node:net'
import { describe, expect, it, onTestFinished } from 'vitest'
import { claimForDemo } from '../../src/cli/data-folder'
import { readSettings } from '../../src/settings'
import { runRomp } from '../support/command'
import { freePort } from '../support/ports'
import { dataFolder } from '../support/processes'

describe('settings', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PORT', '70000'],
    ['DATABASE_URL', 'mysql://me:secret@db/romp'],
    ['PAYMENTS', 'stripe'],
    ['TRUST_PROXY', 'true'],
    ['TRUST_PROXY', '1'],
  ])('refuses %s=%s by name, without repeating it', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name}: `)
    expect(() => readSettings({ [name]: value })).not.toThrow('secret')
  })

  it('listens on loopback, with no payments, metrics or proxies, unless told otherwise', () => {
    const settings = readSettings({ PORT: '', PAYMENTS: '' })
    expect(settings).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 })
    expect(settings.PAYMENTS ?? settings.METRICS_PORT ?? settings.TRUST_PROXY).toBeUndefined()
  })
})

describe('a command that cannot start', () => {
  it('says so when its port is busy', async () => {
    const port = await freePort()
    const other = createServer().listen(port, '127.0.0.1')
    onTestFinished(() => void other.close())
    await once(other, 'listening')
    const DATA_DIR = await dataFolder({ withDatabase: false })
    const { code, stderr } = await runRomp(['serve'], { DATA_DIR, PORT: String(port) })
    expect(code).toBe(1)
    expect(stderr).toMatch(/set PORT to another\.\n$/)
  })

  it("refuses to serve a demo's data", async () => {
    const DATA_DIR = await dataFolder({ withDatabase: false })
    await claimForDemo(DATA_DIR, 'sample-town')
    const { code, stderr } = await runRomp(['serve'], { DATA_DIR })
    expect(code).toBe(1)
    expect(stderr).toContain("holds a demo's data")
  })

  it("keeps a demo out of real data, and out of another town's", async () => {
    await expect(claimForDemo(await dataFolder(), 'nyc')).rejects.toThrow("a real server's data")
    const demo = await dataFolder({ withDatabase: false })
    await claimForDemo(demo, 'nyc')
    await claimForDemo(demo, 'nyc')
    await expect(claimForDemo(demo, 'sample-town')).rejects.toThrow('another town (nyc)')
  })
})
