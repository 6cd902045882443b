import type { Page } from '@playwright/test'

const TOUCH_TARGET = 44
const CONTROLS = [
  'a[href], button, input, textarea, select',
  ...['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'menuitem'].map(
    (role) => `[role=${role}]`,
  ),
].join(', ')

/** Screens under the top one stay in the page, hidden from screen readers. */
const COVERED = '[aria-hidden=true], [inert]'

/** The visible controls that are too small for a thumb, each with its size. */
export const smallTargets = (page: Page): Promise<string[]> =>
  page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], { least, covered }) =>
        controls
          .filter((each) => !each.closest(covered))
          .filter((each) => Math.min(each.offsetWidth, each.offsetHeight) < least)
          .map(
            (each) =>
              `${each.ariaLabel ?? each.innerText}: ${each.offsetWidth} × ${each.offsetHeight}`,
          ),
      { least: TOUCH_TARGET, covered: COVERED },
    )

/**
 * The text and controls that run past a side of the window. What lies in a row that scrolls
 * sideways, or on a map, is meant to.
 */
export const sidewaysOverflow = (page: Page): Promise<string[]> =>
  page
    .locator(`body, [dir=auto], ${CONTROLS}`)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], covered) =>
        elements
          .filter((element) => {
            if (element.closest(covered)) return false
            for (let up = element.parentElement; up; up = up.parentElement) {
              const { overflowX, touchAction } = getComputedStyle(up)
              if (['auto', 'scroll'].includes(overflowX) || touchAction === 'none') return false
            }
            const { left, right } = element.getBoundingClientRect()
            const spills = getComputedStyle(element).overflowX === 'visible'
            const edge = spills ? Math.max(right, left + element.scrollWidth) : right
            return left < -1 || edge > window.innerWidth + 1
          })
          .map((element) => (element.ariaLabel ?? element.innerText).slice(0, 80)),
      COVERED,
    )
