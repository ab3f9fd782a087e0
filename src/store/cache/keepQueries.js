import { api } from '../api/index.js'
import { selectStarted, started } from '../runtime/index.js'
import { cacheDropped, keepCopy, readCopy, selectViewer } from './cacheSlice.js'

const endpointOf = action => api.endpoints[action.meta?.arg?.endpointName]
const isQuery = action => action.meta?.arg?.type === 'query'

// Fills a query from the device while the server is asked, and forgets everything that was read
// when the account, or what it may see, changes.
export function keepQueries({ store: { dispatch, getState }, persistor, listen }) {
  listen({
    predicate: action => action.meta?.baseQueryMeta?.keepOnDevice === true,
    effect(action) {
      const { payload, meta } = action
      if (endpointOf(action).matchFulfilled(action)) {
        // After a reset, a late answer has no entry to fill, and isn't kept either.
        const { data } = endpointOf(action).select(meta.arg.originalArgs)(getState())
        if (data) dispatch(keepCopy(meta.arg.queryCacheKey, firstPageOf(data)))
      } else if (payload?.status === 404) {
        dispatch(keepCopy(meta.arg.queryCacheKey, null))
      }
    }
  })

  listen({
    predicate: action => isQuery(action) && endpointOf(action).matchPending(action),
    effect(action) {
      const { arg } = action.meta
      if (endpointOf(action).select(arg.originalArgs)(getState()).data) return
      const copy = dispatch(readCopy(arg.queryCacheKey))
      const patches = [{ op: 'replace', path: [], value: copy }]
      if (copy) dispatch(api.util.patchQueryData(arg.endpointName, arg.originalArgs, patches))
    }
  })

  listen({
    predicate: (action, state, before) =>
      selectStarted(before) &&
      selectViewer(before) !== null &&
      selectViewer(before) !== selectViewer(state),
    effect() {
      dispatch(cacheDropped())
      dispatch(api.util.resetApiState())
    }
  })

  listen({
    actionCreator: started,
    effect() {
      const { owner } = getState().cache
      if (owner && owner !== selectViewer(getState())) dispatch(cacheDropped())
    }
  })

  listen({ actionCreator: cacheDropped, effect: () => persistor.flush() })
}

const firstPageOf = data =>
  data.pageParams
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data
