import { api, pagedList } from '../api/index.js'

export const WATCH_QUEUE = { pollingInterval: 60_000, skipPollingIfUnfocused: true }

const providesTags = ['Moderation']

// An action may take down or bring back anything that the operator has on screen elsewhere.
const TOUCHED = ['Moderation', 'Program', 'Episode', 'Meetup']

const reportPath = id => `/moderation/reports/${encodeURIComponent(id)}`

const moderationApi = api.enhanceEndpoints({ addTagTypes: TOUCHED }).injectEndpoints({
  endpoints(build) {
    const list = path => pagedList(build, { query: () => ({ path }), providesTags })
    const action = call =>
      build.mutation({ query: arg => ({ method: 'POST', ...call(arg) }), invalidatesTags: TOUCHED })

    return {
      getModerationSummary: build.query({
        query: () => ({ path: '/moderation/summary' }),
        providesTags
      }),
      getReportCase: build.query({
        query: reportId => ({ path: reportPath(reportId) }),
        providesTags
      }),
      getReportQueue: list('/moderation/reports'),
      getSuspensions: list('/moderation/suspensions'),
      getModerationLog: list('/moderation/log'),
      reviewReport: action(({ reportId, decision, body }) => ({
        path: `${reportPath(reportId)}/${decision}`,
        body
      })),
      liftSuspension: action(userId => ({ path: `/moderation/suspensions/${userId}/lift` })),
      restoreRemoval: action(entryId => ({ path: `/moderation/log/${entryId}/restore` })),
      removeEpisode: action(episodeId => ({ path: `/moderation/episodes/${episodeId}/remove` }))
    }
  }
})

export const {
  useGetModerationSummaryQuery,
  useGetReportCaseQuery,
  useGetReportQueueInfiniteQuery,
  useGetSuspensionsInfiniteQuery,
  useGetModerationLogInfiniteQuery,
  useReviewReportMutation,
  useLiftSuspensionMutation,
  useRestoreRemovalMutation,
  useRemoveEpisodeMutation
} = moderationApi
