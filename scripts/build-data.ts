// Writes dist/data/NAME.json from the `build` function of apps/backend/data-builders/NAME.ts.
import { mkdir, rename, writeFile } from 'node:fs/promises'

await mkdir('dist/data', { recursive: true })
for (const name of process.argv.slice(2)) {
  const builder = new URL(`../apps/backend/data-builders/${name}.ts`, import.meta.url)
  const { build }: { build: () => unknown } = await import(builder.href)
  // Several test processes may ask at once, and none should read half a file.
  const draft = `dist/data/${name}.${process.pid}.tmp`
  await writeFile(draft, JSON.stringify(await build()))
  await rename(draft, `dist/data/${name}.json`)
}
