import { api, pagedList } from '../api/index.js'

const providesTags = ['Request']
// A decision also changes the operator's counts and, when it is a yes, Home's lists.
const DECIDED = ['Request', 'Moderation', 'Program']

const queued = id => `/moderation/requests/${encodeURIComponent(id)}`

const decision = (build, verb) =>
  build.mutation({
    query: ({ id, ...body }) => ({ method: 'POST', path: `${queued(id)}/${verb}`, body }),
    invalidatesTags: DECIDED
  })

export const {
  useRequestProgramMutation,
  useListMyRequestsInfiniteQuery,
  useListRequestQueueInfiniteQuery,
  useListRequestNotesInfiniteQuery,
  useGetQueuedRequestQuery,
  useApproveRequestMutation,
  useRejectRequestMutation
} = api.enhanceEndpoints({ addTagTypes: DECIDED }).injectEndpoints({
  endpoints: build => ({
    requestProgram: build.mutation({
      query: body => ({ method: 'POST', path: '/requests', body }),
      invalidatesTags: providesTags
    }),
    listMyRequests: pagedList(build, { query: () => ({ path: '/me/requests' }), providesTags }),
    listRequestQueue: pagedList(build, {
      query: () => ({ path: '/moderation/requests' }),
      providesTags
    }),
    listRequestNotes: pagedList(build, { query: id => ({ path: `${queued(id)}/notes` }) }),
    getQueuedRequest: build.query({ query: id => ({ path: queued(id) }) }),
    approveRequest: decision(build, 'approve'),
    rejectRequest: decision(build, 'reject')
  })
})
