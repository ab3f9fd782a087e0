import { GENRES } from '@dialglow/rules/programs'
import { z } from 'zod'

export const programSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameNormalized: z.string(),
  genre: z.enum(GENRES),
  dayNote: z.string(),
  timeZone: z.string(),
  slot: z
    .object({ weekdays: z.array(z.number()), startTime: z.string(), durationMinutes: z.number() })
    .nullable(),
  artworkUrl: z.string().nullable(),
  creatorId: z.string().nullable(),
  status: z.enum(['visible', 'removed']),
  followerCount: z.number(),
  score7d: z.number(),
  lastPostAt: z.string().nullable(),
  createdAt: z.string(),
  following: z.boolean(),
  canEdit: z.boolean()
})

export const listedProgramSchema = programSchema.extend({
  episodeId: z.string().optional().describe('Only on air'),
  listeners: z.number().optional().describe('Only on air'),
  endsAt: z.string().optional().describe('Only on air')
})
