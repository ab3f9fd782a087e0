import { api } from '../api/index.js'

export const { useFindArtworkQuery } = api.injectEndpoints({
  endpoints: build => ({
    findArtwork: build.query({ query: name => ({ path: '/artwork', query: { name } }) })
  })
})
