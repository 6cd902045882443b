import { rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { runRomp, temporaryFolder } from '../support/command'

const folder = await temporaryFolder()
afterAll(() => rm(folder, { recursive: true }))

const file = path.join(folder, 'zones.csv')
await writeFile(file, 'PARK;TYP;lat;lng\nAugarten;Zone;48,22;16,37\nBurggarten;Verbot;48,2;16,36\n')

const importing = (...flags: string[]) =>
  runRomp(['places', 'import', file, ...flags], { DATA_DIR: path.join(folder, 'data') })

test('an import is refused until it can be read, then reports what it did', async () => {
  const refused = await importing()
  expect(refused).toMatchObject({ code: 1, stdout: '' })
  expect(refused.stderr).toContain('--map name=COLUMN')

  const flags = ['--kind', 'park', '--map', 'name=PARK', '--where', 'TYP=Zone,Platz']
  expect((await importing(...flags)).stdout).toBe(
    'Skipped line 3 (Burggarten): TYP is "Verbot", left out by --where\n1 added, 0 updated, 1 skipped\n',
  )
  const again = await importing(...flags, '--json')
  expect(JSON.parse(again.stdout)).toEqual({ added: 0, updated: 1, skipped: 1 })
})
