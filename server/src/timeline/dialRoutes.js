import { idParams } from '../http/schemas.js'
import { readHeatmap, readHighlights } from './read/dial.js'
import { heatmapSchema, highlightsSchema } from './schemas.js'

export default async function dialRoutes(app) {
  app.get(
    '/episodes/:id/heatmap',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Reactions in each five minutes from the start of an episode',
        params: idParams,
        response: { 200: heatmapSchema }
      }
    },
    ({ user, params }) => readHeatmap(app.db, user, params.id)
  )

  app.get(
    '/episodes/:id/highlights',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'The five stretches of a show whose posts drew the most reactions',
        params: idParams,
        response: { 200: highlightsSchema }
      }
    },
    ({ user, params }) => readHighlights(app.db, user, params.id)
  )
}
