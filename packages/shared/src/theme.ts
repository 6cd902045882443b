/** Every figure of the look that LOOK.md describes. No colour literal stands anywhere else. */

const light = {
  page: '#FFF9F0',
  card: '#FFFFFF',
  tint: '#FFF2E1',
  hairline: '#E5E5E5',
  inputEdge: '#949494',
  text: '#1F2933',
  textSecondary: '#616774',
  primary: '#FF715B',
  onPrimary: '#1F2933',
  link: '#C8402A',
  secondary: '#FFE4B2',
  greenDot: '#1DA64F',
  greenText: '#17843F',
  amberDot: '#C98208',
  amberText: '#A06707',
  danger: '#E51414',
  onDanger: '#FFFFFF',
  incomingBubble: '#E5E5E5',
  offline: '#FFA726',
  onOffline: '#1F2933',
  scrim: 'rgba(0, 0, 0, 0.5)',
  /** Behind and on top of photos and videos, the same in both themes. */
  stage: '#000000',
  onStage: '#FFFFFF',
}

export type Colors = typeof light

const dark: Colors = {
  ...light,
  page: '#0D1117',
  card: '#161B22',
  tint: '#21262D',
  hairline: '#30363D',
  inputEdge: '#6E7681',
  text: '#F0F6FC',
  textSecondary: '#8B949E',
  primary: '#E89D5C',
  onPrimary: '#0D1117',
  link: '#E89D5C',
  secondary: '#8B7355',
  greenDot: '#3FB950',
  greenText: '#3FB950',
  amberDot: '#D29922',
  amberText: '#D29922',
  danger: '#F85149',
  onDanger: '#0D1117',
  incomingBubble: '#30363D',
}

export const palettes = { light, dark }

/** The fixed heat scale, as colours at counts of dogs. */
export const heatRamp = {
  stops: [
    { count: 1, color: '#FFD580' },
    { count: 2, color: '#FFA733' },
    { count: 4, color: '#FF8500' },
    { count: 5, color: '#FF715B' },
    { count: 10, color: '#FF2D20' },
  ],
  /** Heat that comes from the cache. */
  stale: '#A8ADB5',
  label: '#0D1117',
} as const

export const typeScale = {
  hero: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  section: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  subsection: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 40 } as const
export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const
export const TOUCH_TARGET = 44
export const COLUMN_WIDTH = 480

export const motion = {
  instant: 75,
  fast: 150,
  normal: 260,
  slow: 400,
  /** The longest duration when the system asks for reduced motion. */
  reduced: 120,
  press: { stiffness: 400, damping: 25 },
  bubble: { stiffness: 300, damping: 20 },
  sheet: { stiffness: 280, damping: 30 },
} as const
