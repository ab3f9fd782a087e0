import { createAction } from '@reduxjs/toolkit'

export const cameToForeground = createAction('runtime/cameToForeground')
export const wentToBackground = createAction('runtime/wentToBackground')
export const networkLost = createAction('runtime/networkLost')

// Something suggests that the server has gone or come back, so it is worth asking now.
export const connectionDoubted = createAction('runtime/connectionDoubted')
