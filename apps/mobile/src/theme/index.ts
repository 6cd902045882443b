import { palettes, type Colors } from '@romp/shared'
import { StyleSheet, useColorScheme } from 'react-native'

export { COLUMN_WIDTH, motion, radius, space, TOUCH_TARGET, typeScale } from '@romp/shared'

const themes = {
  light: { dark: false, colors: palettes.light },
  dark: { dark: true, colors: palettes.dark },
}

export function useTheme() {
  return useColorScheme() === 'dark' ? themes.dark : themes.light
}

/** Builds a style sheet for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const light = StyleSheet.create(build(palettes.light))
  const dark = StyleSheet.create(build(palettes.dark))
  return function useStyles() {
    return useTheme().dark ? dark : light
  }
}
