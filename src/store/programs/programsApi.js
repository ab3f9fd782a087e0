import { noop } from 'es-toolkit'

import { api, pagedList } from '../api/index.js'

const SHELF_LENGTH = 10
const SEARCH_PAGE = 30
const tag = id => ({ type: 'Program', id })
const LISTS = tag('lists')
const keepOnDevice = { extraOptions: { keepOnDevice: true } }

// `list` is a section of Home, or 'following'.
const listCall = (list, query) =>
  list === 'following'
    ? { path: '/me/follows', query }
    : { path: '/programs', query: { section: list, ...query } }

export const showProgram = program =>
  programsApi.util.upsertQueryEntries([
    { endpointName: 'getProgram', arg: program.id, value: program }
  ])

const showWhenSaved = (fields, { dispatch, queryFulfilled }) =>
  queryFulfilled.then(({ data }) => dispatch(showProgram(data)), noop)

export const programsApi = api
  .enhanceEndpoints({ addTagTypes: ['Program', 'Episode'] })
  .injectEndpoints({
    endpoints: build => ({
      getShelf: build.query({
        query: list => listCall(list, { limit: SHELF_LENGTH }),
        providesTags: [LISTS],
        ...keepOnDevice
      }),

      listPrograms: pagedList(build, {
        query: list => listCall(list),
        providesTags: [LISTS],
        ...keepOnDevice
      }),

      searchPrograms: pagedList(build, {
        query: q => ({ path: '/programs', query: { q, limit: SEARCH_PAGE } }),
        providesTags: [LISTS]
      }),

      getProgram: build.query({
        query: id => ({ path: `/programs/${encodeURIComponent(id)}` }),
        providesTags: (program, error, id) => [tag(id)],
        ...keepOnDevice
      }),

      createProgram: build.mutation({
        query: body => ({ method: 'POST', path: '/programs', body }),
        invalidatesTags: saved => (saved ? [LISTS] : []),
        onQueryStarted: showWhenSaved
      }),

      correctProgram: build.mutation({
        query: ({ id, ...body }) => ({ method: 'PATCH', path: `/programs/${id}`, body }),
        invalidatesTags: saved => (saved ? [LISTS, tag(saved.id), 'Episode'] : []),
        onQueryStarted: showWhenSaved
      }),

      setFollowing: build.mutation({
        query: ({ id, following }) => ({
          method: following ? 'PUT' : 'DELETE',
          path: `/programs/${id}/follow`
        }),
        invalidatesTags: saved => (saved ? [LISTS, tag(saved.id)] : []),
        onQueryStarted: showWhenSaved
      })
    })
  })

// Resolves when they have been read again.
export const refreshProgramLists = () => dispatch => {
  dispatch(api.util.invalidateTags([LISTS]))
  return Promise.all(dispatch(api.util.getRunningQueriesThunk()))
}

export const {
  useGetShelfQuery,
  useListProgramsInfiniteQuery,
  useSearchProgramsInfiniteQuery,
  useGetProgramQuery,
  useCreateProgramMutation,
  useCorrectProgramMutation,
  useSetFollowingMutation
} = programsApi
