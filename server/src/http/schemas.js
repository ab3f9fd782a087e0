import { z } from 'zod'

export const idSchema = z.guid().toLowerCase()
export const idParams = z.object({ id: idSchema })

export const pageQuery = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50)
})

export const listOf = schema => z.object({ items: z.array(schema), next: z.string().nullable() })

export const noContent = z.null().describe('Done')

// The options of a route that serves a browser, and is no part of the API.
export const PAGE_ROUTE = { config: { access: 'guest' }, schema: { hide: true } }
