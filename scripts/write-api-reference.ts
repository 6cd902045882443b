// Writes docs/api.md. With --check, fails if that would change it.
import { readFile, writeFile } from 'node:fs/promises'
import { format } from 'prettier'
import { apiReference } from './api-reference/page'

const file = new URL('../docs/api.md', import.meta.url)
const page = await format(apiReference(), { parser: 'markdown' })

if (!process.argv.includes('--check')) await writeFile(file, page)
else if (page !== (await readFile(file, 'utf8'))) {
  console.error('docs/api.md is behind the contract. Run `npm run docs`.')
  process.exitCode = 1
}
