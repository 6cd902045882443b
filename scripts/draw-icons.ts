// Draws the phone app's icons from its mark and theme. Run it after changing either.
import { mkdir, writeFile } from 'node:fs/promises'
import sharp from 'sharp'
import { MARK_PATH } from '../apps/mobile/src/components/shell/mark'
import { palettes, PRODUCT_NAME } from '../packages/shared/src'

const FOLDER = 'apps/mobile/assets'
const { light, dark } = palettes

interface Drawing {
  size: number
  /** How much of the width the mark takes. */
  share: number
  ink: string
  ground?: string
  corner?: number
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, share: 0.68, ink: light.page, ground: light.primary },
  // Android's masks keep only the middle two thirds.
  'adaptive-icon': { size: 1024, share: 0.5, ink: light.page },
  'notification-icon': { size: 96, share: 1, ink: light.onStage },
  splash: { size: 512, share: 0.7, ink: light.primary },
  'splash-dark': { size: 512, share: 0.7, ink: dark.primary },
  favicon: { size: 96, share: 0.78, ink: light.page, ground: light.primary, corner: 22 },
}

function draw({ size, share, ink, ground, corner = 0 }: Drawing) {
  const margin = 50 * (1 - share)
  const picture = sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${corner}" fill="${ground ?? 'none'}"/>
      <path transform="translate(${margin} ${margin}) scale(${share})" d="${MARK_PATH}" fill="${ink}" fill-rule="evenodd"/>
    </svg>`),
  )
  // The App Store refuses an icon with an alpha channel.
  return ground && corner === 0 ? picture.removeAlpha() : picture
}

await mkdir(FOLDER, { recursive: true })
for (const [name, drawing] of Object.entries(DRAWINGS)) {
  await draw(drawing).png({ compressionLevel: 9 }).toFile(`${FOLDER}/${name}.png`)
}

// Expo reads app.config.ts without a bundler, so it cannot import the theme.
const brand = { name: PRODUCT_NAME, primary: light.primary, page: light.page, darkPage: dark.page }
await writeFile(`${FOLDER}/brand.json`, `${JSON.stringify(brand, null, 2)}\n`)
