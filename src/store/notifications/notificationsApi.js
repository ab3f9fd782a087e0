import { api, pagedList } from '../api/index.js'

// The badge stops at 99+.
export const UNREAD_LIMIT = 100

// `recipes` has a change for each endpoint that it names.
const patchQueries = recipes => dispatch =>
  Object.entries(recipes).map(([name, recipe]) =>
    dispatch(api.util.updateQueryData(name, undefined, recipe))
  )

// An answer that is on its way was read before the change, and would overwrite it.
export const patchAfterReads = recipes => async dispatch => {
  await Promise.all(Object.keys(recipes).map(name => dispatch(api.util.getRunningQueryThunk(name))))
  dispatch(patchQueries(recipes))
}

function showAtOnce(recipes, { dispatch, queryFulfilled }) {
  const patches = dispatch(patchQueries(recipes))
  return queryFulfilled.then(
    () => dispatch(patchAfterReads(recipes)),
    () => patches.forEach(patch => patch.undo())
  )
}

export const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Notification'] })
  .injectEndpoints({
    endpoints: build => ({
      getNotifications: pagedList(build, {
        query: () => ({ path: '/notifications' }),
        providesTags: ['Notification'],
        extraOptions: { keepOnDevice: true }
      }),

      // The badge counts these rather than asking for a number, as muted words stay on the device.
      getUnreadNotifications: build.query({
        query: () => ({ path: '/notifications', query: { unread: true, limit: UNREAD_LIMIT } }),
        transformResponse: ({ items }) => items,
        providesTags: ['Notification']
      }),

      // Without ids, everything is marked.
      markNotificationsRead: build.mutation({
        query: ids => ({ method: 'POST', path: '/notifications/read', body: { ids } }),
        invalidatesTags: (result, error) => (error ? ['Notification'] : []),
        onQueryStarted(ids, mutation) {
          const { localNotifications } = mutation.extra
          const isMarked = ({ id }) => !ids || ids.includes(id)
          const markPages = ({ pages }) => {
            const marked = pages.flatMap(page => page.items.filter(isMarked))
            for (const notification of marked) notification.readAt ??= new Date().toISOString()
          }
          const dropMarked = unread => unread.filter(one => !isMarked(one))

          if (ids) ids.forEach(id => localNotifications.dismiss(id))
          else localNotifications.dismissAll()
          return showAtOnce(
            { getNotifications: markPages, getUnreadNotifications: dropMarked },
            mutation
          )
        }
      }),

      getNotificationSettings: build.query({
        query: () => ({ path: '/me/notification-settings' })
      }),

      changeNotificationSettings: build.mutation({
        query: body => ({ method: 'PATCH', path: '/me/notification-settings', body }),
        onQueryStarted: (changes, mutation) =>
          showAtOnce({ getNotificationSettings: old => ({ ...old, ...changes }) }, mutation)
      })
    })
  })

export const {
  useChangeNotificationSettingsMutation,
  useGetNotificationSettingsQuery,
  useGetNotificationsInfiniteQuery,
  useGetUnreadNotificationsQuery,
  useMarkNotificationsReadMutation
} = notificationsApi
