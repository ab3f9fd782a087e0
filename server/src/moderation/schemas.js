import { z } from 'zod'

import { reportSchema } from '../reports/schemas.js'

const maybeString = z.string().nullable()

const wordsSchema = z
  .object({ title: z.string(), text: z.string(), details: z.array(z.string()) })
  .partial()

const targetSchema = z
  .object({
    status: z.string(),
    words: wordsSchema,
    authorHandle: maybeString,
    programId: maybeString,
    programName: maybeString,
    episodeId: maybeString,
    airDate: maybeString
  })
  .nullable()
  .describe('The target as it is now, or null once its author has deleted their account')

export const queueItemSchema = reportSchema.extend({
  overdue: z.boolean(),
  reportCount: z.number(),
  reasons: z.array(z.object({ reason: z.string(), count: z.number() })),
  content: wordsSchema.nullable().describe('Its words when it was first reported'),
  target: targetSchema
})

export const logEntrySchema = z.object({
  id: z.string(),
  action: z.string(),
  targetType: z.string(),
  targetId: z.string(),
  operatorHandle: maybeString,
  reason: maybeString,
  postCount: z.number().nullable(),
  restorable: z.boolean(),
  restoredAt: maybeString,
  createdAt: z.string(),
  target: targetSchema
})

const contextPosts = z.array(
  z.object({
    id: z.string(),
    authorHandle: z.string(),
    text: z.string(),
    status: z.string(),
    createdAt: z.string()
  })
)

export const caseSchema = queueItemSchema.extend({
  reports: z.array(
    reportSchema
      .pick({ id: true, reason: true, note: true, createdAt: true })
      .extend({ reporterHandle: maybeString })
  ),
  versions: z.array(wordsSchema).describe('Each wording that was reported, oldest first'),
  context: z.object({ before: contextPosts, after: contextPosts, recent: contextPosts }),
  meetup: z
    .object({ startsAt: z.string(), timeZone: z.string(), attendeeCount: z.number() })
    .nullable(),
  author: z
    .object({
      id: z.string(),
      handle: z.string(),
      status: z.string(),
      createdAt: z.string(),
      upheldCount: z.number(),
      dismissedCount: z.number(),
      suspensionCount: z.number(),
      actions: z.array(logEntrySchema)
    })
    .nullable()
})

export const summarySchema = z.object({
  reports: z.number(),
  overdue: z.number(),
  requests: z.number()
})

export const suspensionSchema = z.object({
  id: z.string(),
  handle: z.string(),
  reason: maybeString,
  suspendedAt: z.string()
})
