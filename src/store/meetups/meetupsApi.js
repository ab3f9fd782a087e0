import { api, pagedList } from '../api/index.js'

const LISTS = { type: 'Meetup', id: 'lists' }
const tagOf = id => ({ type: 'Meetup', id })

// People look for the venue on their way there, often with no signal.
const KEPT = { keepOnDevice: true }

// The answer shows at once. A refusal means that the meetup has changed, so it is read again too.
const changeMeetup = (build, query) =>
  build.mutation({
    query,
    invalidatesTags: (result, error, { id }) => [tagOf(id), LISTS],
    async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
      const { data } = await queryFulfilled.catch(() => ({}))
      if (data) dispatch(api.util.updateQueryData('getMeetup', id, old => ({ ...old, ...data })))
    }
  })

const posting =
  action =>
  ({ id }) => ({ method: 'POST', path: `/meetups/${id}/${action}` })

const meetupsApi = api.enhanceEndpoints({ addTagTypes: ['Meetup'] }).injectEndpoints({
  endpoints: build => ({
    getMeetups: pagedList(build, {
      query: programId => ({ path: `/programs/${programId}/meetups` }),
      providesTags: [LISTS],
      extraOptions: KEPT
    }),
    getMyMeetups: pagedList(build, {
      query: () => ({ path: '/me/meetups' }),
      providesTags: [LISTS],
      extraOptions: KEPT
    }),
    getHiddenSeats: build.query({
      query: () => ({ path: '/me/hidden-seats' }),
      providesTags: [LISTS]
    }),
    getMeetup: build.query({
      query: id => ({ path: `/meetups/${id}` }),
      providesTags: (result, error, id) => [tagOf(id)],
      extraOptions: KEPT
    }),
    getAttendees: pagedList(build, {
      query: id => ({ path: `/meetups/${id}/attendees` }),
      providesTags: (result, error, id) => [tagOf(id)]
    }),

    createMeetup: build.mutation({
      query: ({ programId, ...body }) => ({
        method: 'POST',
        path: `/programs/${programId}/meetups`,
        body
      }),
      invalidatesTags: [LISTS]
    }),
    editMeetup: changeMeetup(build, ({ id, ...body }) => ({
      method: 'PATCH',
      path: `/meetups/${id}`,
      body
    })),
    joinMeetup: changeMeetup(build, posting('join')),
    leaveMeetup: changeMeetup(build, posting('leave')),
    cancelMeetup: changeMeetup(build, posting('cancel')),
    removeAttendee: changeMeetup(build, ({ id, userId }) => ({
      method: 'DELETE',
      path: `/meetups/${id}/attendees/${userId}`
    }))
  })
})

export const meetupChanged = id => meetupsApi.util.invalidateTags([tagOf(id), LISTS])

export const {
  useCancelMeetupMutation,
  useCreateMeetupMutation,
  useEditMeetupMutation,
  useGetAttendeesInfiniteQuery,
  useGetHiddenSeatsQuery,
  useGetMeetupQuery,
  useGetMeetupsInfiniteQuery,
  useGetMyMeetupsInfiniteQuery,
  useJoinMeetupMutation,
  useLeaveMeetupMutation,
  useRemoveAttendeeMutation
} = meetupsApi
