import { mapPalettes, palettes, type Colors } from '@romp/shared'
import { useTheme } from '@/theme'

export const mapColorsOf = (colors: Colors) =>
  colors === palettes.dark ? mapPalettes.dark : mapPalettes.light

export const useMapColors = () => mapColorsOf(useTheme().colors)

/** Cards are flat everywhere else. What floats over the map needs an edge against any ground. */
export function floating(colors: Colors) {
  const { rim, shadow } = mapColorsOf(colors)
  return { boxShadow: `0 0 0 1px ${rim}, 0 1px 5px ${shadow}` }
}
