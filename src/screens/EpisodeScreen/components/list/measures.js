// A row with no more than this left in view isn't the one being read.
const SLIVER = 24

// Each takes FlashList's ref.

export const topOfRow = (list, index) => list.getLayout(index)?.y + list.getFirstItemOffset()

export function indexBeingRead(list) {
  const index = Math.max(0, list.getFirstVisibleIndex())
  const left = topOfRow(list, index + 1) - list.getAbsoluteLastScrollOffset()
  return left <= SLIVER ? index + 1 : index
}

export const distanceToEnd = list =>
  list.getFirstItemOffset() +
  list.getChildContainerDimensions().height -
  list.getWindowSize().height -
  list.getAbsoluteLastScrollOffset()
