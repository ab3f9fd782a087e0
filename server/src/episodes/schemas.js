import { z } from 'zod'

export const episodeSchema = z.object({
  id: z.string(),
  programId: z.string(),
  programName: z.string(),
  timeZone: z.string(),
  airDate: z.string(),
  title: z.string().nullable(),
  startTime: z.string().nullable(),
  startAt: z.string().nullable(),
  durationMinutes: z.number(),
  postCount: z.number(),
  status: z.enum(['visible', 'removed']),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  canEdit: z.boolean()
})
