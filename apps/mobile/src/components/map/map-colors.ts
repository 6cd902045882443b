import { mapPalettes, palettes, type Colors } from '@romp/shared'
import { useTheme } from '@/theme'

export const mapColorsOf = (colors: Colors) =>
  colors === palettes.dark ? mapPalettes.dark : mapPalettes.light

export const useMapColors = () => mapColorsOf(useTheme().colors)

/** Cards are flat everywhere else. What floats over the map needs an edge against any ground. */
export const floating = (colors: Colors) => ({
  boxShadow: `0 1px 5px ${mapColorsOf(colors).shadow}`,
})
