/** The base map stays pale, or dim, so that heat is the loudest thing on it. */

const light = {
  water: '#CBE1EA',
  backdrop: '#ECEAE4',
  land: '#F2F0EA',
  green: '#D6E7CD',
  street: '#FFFFFF',
  road: '#FFFFFF',
  roadEdge: '#E0DCD2',
  label: '#9A9DA3',
  /** The dot that stands for the device. */
  you: '#1A73E8',
  youHalo: 'rgba(26, 115, 232, 0.18)',
  shadow: 'rgba(31, 41, 51, 0.22)',
  /** Around what floats over the map, where a shadow alone would not show. */
  rim: 'rgba(31, 41, 51, 0.04)',
}

export type MapColors = typeof light

const dark: MapColors = {
  water: '#0A1521',
  backdrop: '#171C23',
  land: '#1B212A',
  green: '#1B2E27',
  street: '#29313C',
  road: '#36404D',
  roadEdge: '#1B212A',
  label: '#636D79',
  you: '#58A6FF',
  youHalo: 'rgba(88, 166, 255, 0.22)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  rim: 'rgba(240, 246, 252, 0.16)',
}

export const mapPalettes = { light, dark }
