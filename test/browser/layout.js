import { expect } from '@playwright/test'

// Every control is big enough for a thumb, and nothing is cut off by the side of the window.
export async function expectWellLaidOut(page) {
  const faults = await page.evaluate(() => {
    const CONTROLS =
      'button, input, select, textarea, [role][tabindex="0"]:not([role=presentation], [role=link])'
    const shown = selector =>
      [...document.querySelectorAll(selector)].filter(node =>
        node.checkVisibility({ visibilityProperty: true })
      )
    const scrollsSideways = node =>
      Boolean(node) &&
      (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement))
    const isSmall = node => Math.min(node.offsetWidth, node.offsetHeight) < 44
    const sticksOut = node =>
      node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node)
    const as = fault => node => `${fault}: ${node.ariaLabel ?? node.textContent}`

    return [
      ...shown(CONTROLS).filter(isSmall).map(as('too small')),
      ...shown(`${CONTROLS}, [dir=auto]`).filter(sticksOut).map(as('cut off'))
    ]
  })
  expect(faults).toEqual([])
}
