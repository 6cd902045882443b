import { OverlayHost } from './OverlayHost'
import { SheetFrame, type SheetFrameProps } from './SheetFrame'

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ visible, ...frame }: SheetFrameProps & { visible: boolean }) {
  return visible ? <SheetFrame {...frame} above={<OverlayHost />} /> : null
}
