export const FACE_PADDING = 12
export const CELL_TOP = 13
export const CELL_HEIGHT = 34
export const CELL_GAP = 2
export const NARROWEST_PITCH = 24 + CELL_GAP
export const TICK_TOP = CELL_TOP + CELL_HEIGHT + 3
export const LABEL_TOP = TICK_TOP + 7
export const LABEL_WIDTH = 72
