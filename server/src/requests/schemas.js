import { REQUEST_STATUSES } from '@dialglow/rules/requests'
import { z } from 'zod'

export const requestSchema = z.object({
  id: z.string(),
  name: z.string(),
  nameNormalized: z.string(),
  note: z.string().nullable().describe('Your own note; in moderator mode, the first one'),
  voteCount: z.int(),
  status: z.enum(REQUEST_STATUSES),
  programId: z.string().nullable(),
  reason: z.string().nullable().describe('Why it was rejected'),
  createdAt: z.string()
})

export const noteSchema = z.object({
  id: z.string().describe("Its writer's id"),
  handle: z.string(),
  text: z.string()
})

export const queuedRequestSchema = requestSchema.extend({
  notes: z.array(noteSchema).describe('The first few'),
  moreNotes: z.boolean()
})
