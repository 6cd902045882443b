import { palettes, type Colors } from '@romp/shared'

const variablesOf = (colors: Colors) =>
  Object.entries(colors)
    .map(([role, color]) => `--${role}: ${color};`)
    .join(' ')

/** The app's palettes as CSS variables, which styles.css names for Tailwind. */
export const THEME_CSS = `:root { ${variablesOf(palettes.light)} }
@media (prefers-color-scheme: dark) { :root { ${variablesOf(palettes.dark)} } }`
