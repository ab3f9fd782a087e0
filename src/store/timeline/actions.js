import { createAction } from '@reduxjs/toolkit'

const action = name => createAction(`timeline/${name}`)

// Each payload has the `episodeId` of its room.
export const timelineOpened = action('opened')
export const timelineClosed = action('closed')
export const timelineGone = action('gone')
export const orderSwitched = action('orderSwitched')
export const placeChanged = action('placeChanged')
export const playheadMoved = action('playheadMoved')
export const postTargeted = action('postTargeted')

export const pageAsked = action('pageAsked')
export const pageLoaded = action('pageLoaded')
export const pageFailed = action('pageFailed')

export const batchArrived = action('batchArrived')
export const feedRead = action('feedRead')
export const writeAnswered = action('writeAnswered')
export const statsArrived = action('statsArrived')

export const catchUpWanted = action('catchUpWanted')
export const recheckWanted = action('recheckWanted')
export const reloadWanted = action('reloadWanted')
