import { api } from '../api/index.js'

// The permission is a query so that it is read again on a return from the system's settings.
const permissionApi = api.enhanceEndpoints({ addTagTypes: ['PushPermission'] }).injectEndpoints({
  endpoints: build => ({
    getPushPermission: build.query({
      queryFn: async (_, { extra: { push } }) => ({ data: await push.getPermission() }),
      providesTags: ['PushPermission']
    }),

    askForPushPermission: build.mutation({
      async queryFn(_, { extra: { push } }) {
        const permission = await push.getPermission()
        return { data: permission === 'undecided' ? await push.requestPermission() : permission }
      },
      invalidatesTags: ['PushPermission']
    }),

    registerDevice: build.mutation({
      async queryFn(platform, { extra: { push } }, options, baseQuery) {
        const pushToken = await push.getToken()
        if (!pushToken) return { data: null }
        return baseQuery({ method: 'PUT', path: '/me/device', body: { pushToken, platform } })
      }
    })
  })
})

export const { useGetPushPermissionQuery, useRegisterDeviceMutation } = permissionApi

// Gives a function to call after a follow or a join. It asks only those who have not answered yet.
export const useAskForNotifications = () => permissionApi.useAskForPushPermissionMutation()[0]
