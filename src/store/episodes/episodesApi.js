import { api, pagedList } from '../api/index.js'

const tag = id => ({ type: 'Episode', id })
const whereListed = episode => (episode ? [tag(episode.id), tag(episode.programId)] : [])

export const episodesApi = api.enhanceEndpoints({ addTagTypes: ['Episode'] }).injectEndpoints({
  endpoints: build => ({
    listEpisodes: pagedList(build, {
      query: programId => ({ path: `/programs/${encodeURIComponent(programId)}/episodes` }),
      providesTags: (list, error, programId) => [tag(programId)],
      extraOptions: { keepOnDevice: true }
    }),

    getEpisode: build.query({
      query: id => ({ path: `/episodes/${encodeURIComponent(id)}` }),
      providesTags: (episode, error, id) => [tag(id)],
      extraOptions: { keepOnDevice: true }
    }),

    addEpisode: build.mutation({
      query: ({ programId, ...body }) => ({
        method: 'POST',
        path: `/programs/${programId}/episodes`,
        body
      }),
      invalidatesTags: whereListed
    }),

    correctEpisode: build.mutation({
      query: ({ id, ...body }) => ({ method: 'PATCH', path: `/episodes/${id}`, body }),
      invalidatesTags: whereListed
    })
  })
})

export const showEpisode = episode =>
  api.util.upsertQueryEntries([{ endpointName: 'getEpisode', arg: episode.id, value: episode }])

export const {
  useListEpisodesInfiniteQuery,
  useGetEpisodeQuery,
  useAddEpisodeMutation,
  useCorrectEpisodeMutation
} = episodesApi
