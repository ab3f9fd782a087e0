import { weakMapMemoize } from '@reduxjs/toolkit'
import { uniqBy } from 'es-toolkit'

// An infinite query over a route that answers `{ items, next }`.
export const pagedList = (build, { query, ...definition }) =>
  build.infiniteQuery({
    ...definition,
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: page => page.next },
    query({ queryArg, pageParam }) {
      const call = query(queryArg)
      return pageParam ? { ...call, query: { ...call.query, cursor: pageParam } } : call
    }
  })

// All that a paged list has loaded. A record that moved between two pages is listed once.
export const itemsOf = weakMapMemoize(data =>
  uniqBy(data?.pages.flatMap(page => page.items) ?? [], item => item.id ?? item)
)
