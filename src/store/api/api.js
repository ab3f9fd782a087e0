import { createApi } from '@reduxjs/toolkit/query/react'
import { delay } from 'es-toolkit'

import { backoffMs } from '../../tools/backoff.js'
import { request } from './request.js'

async function baseQuery(call, { dispatch, type, signal }, extraOptions) {
  let result = await dispatch(request(call))
  // A busy server says when to come back: a read does so once before it shows as failed.
  if (type === 'query' && result.error?.status === 503 && result.error.retryAfter) {
    await delay(backoffMs(1, result.error))
    if (!signal.aborted) result = await dispatch(request(call))
  }
  return { ...result, meta: extraOptions }
}

// Each domain injects its own endpoints. With `extraOptions: { keepOnDevice: true }`, a query's
// last answer shows at once, also with no network.
export const api = createApi({
  baseQuery,
  endpoints: () => ({}),
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true
})
