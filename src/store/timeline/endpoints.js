import { api, pagedList } from '../api/index.js'

const ofEpisode = (name, type) => ({
  query: episodeId => ({ path: `/episodes/${encodeURIComponent(episodeId)}/${name}` }),
  providesTags: (data, error, id) => [{ type, id }]
})

export const timelineApi = api
  .enhanceEndpoints({ addTagTypes: ['Episode', 'Heatmap', 'Highlights', 'MyPosts'] })
  .injectEndpoints({
    endpoints: build => ({
      getHeatmap: build.query({
        ...ofEpisode('heatmap', 'Heatmap'),
        extraOptions: { keepOnDevice: true }
      }),
      getHighlights: build.query(ofEpisode('highlights', 'Highlights')),
      getMyPosts: pagedList(build, {
        query: () => ({ path: '/me/posts' }),
        providesTags: ['MyPosts']
      })
    })
  })

export const heatmapOutdated = id => api.util.invalidateTags([{ type: 'Heatmap', id }])

export const { useGetHighlightsQuery, useGetMyPostsInfiniteQuery } = timelineApi
