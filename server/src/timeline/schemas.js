import { EMOJI_KEYS, NO_REACTIONS } from '@dialglow/rules/posts'
import { problem } from '@dialglow/rules/problems'
import { mapValues } from 'es-toolkit'
import { z } from 'zod'

import { idSchema, listOf, pageQuery } from '../http/schemas.js'

export const LARGEST_INTEGER = 2 ** 31 - 1

export const emojiKeySchema = z.enum(EMOJI_KEYS)
const reactionCounts = z.object(mapValues(NO_REACTIONS, () => z.int()))
const myReactions = z.array(emojiKeySchema)

export const reactionsSchema = z.object({
  postId: z.string(),
  version: z.int(),
  reactionCounts,
  myReactions
})

export const pollSchema = z.object({
  id: z.string(),
  postId: z.string(),
  version: z.int(),
  options: z.array(z.string()),
  closesAt: z.string().nullable(),
  closed: z.boolean(),
  counts: z.array(z.int()).nullable(),
  myVote: z.int().nullable()
})

export const postSchema = z.object({
  id: z.string(),
  episodeId: z.string(),
  programId: z.string(),
  authorId: z.string(),
  authorHandle: z.string().nullable(),
  clientId: z.string().nullable(),
  text: z.string(),
  createdAt: z.string(),
  status: z.enum(['visible', 'removed']),
  seq: z.int(),
  version: z.int(),
  moment: z.int().nullable(),
  listenedLater: z.boolean(),
  replyTo: z
    .object({
      id: z.string(),
      authorHandle: z.string(),
      text: z.string(),
      moment: z.int().nullable()
    })
    .nullable(),
  reactionCounts,
  myReactions,
  poll: pollSchema.nullable()
})

export const repeatedPostSchema = postSchema
  .extend({ deleted: z.literal(true).optional() })
  .describe('The post that this clientId made earlier')

export const ownPostSchema = postSchema.extend({
  programName: z.string(),
  airDate: z.string(),
  episodeTitle: z.string().nullable()
})

const wholeNumber = message =>
  z
    .string()
    .refine(text => /^\d{1,16}$/.test(text), problem('invalid', message))
    .transform(text => Math.min(Number(text), LARGEST_INTEGER - 1))
    .optional()

const cursorParameter = wholeNumber('Not a cursor that this timeline gave.')
const momentParameter = wholeNumber('Use a whole number of seconds.')

export const timelineQuery = pageQuery
  .extend({
    before: cursorParameter,
    after: cursorParameter,
    around: z.iso
      .datetime({ offset: true, error: 'Use an ISO 8601 time.' })
      .transform(time => new Date(time))
      .optional(),
    aroundPost: idSchema.optional(),
    since: cursorParameter,
    fromMoment: momentParameter,
    toMoment: momentParameter
  })
  .refine(
    ({ limit, cursor, fromMoment, toMoment, ...places }) =>
      [...Object.values(places), fromMoment ?? toMoment].filter(place => place != null).length < 2,
    {
      ...problem('invalid', 'Use one of before, after, around, aroundPost, since and the moments.'),
      path: ['query']
    }
  )
  .refine(({ cursor, fromMoment, toMoment }) => !cursor || (fromMoment ?? toMoment) != null, {
    ...problem('invalid', 'Goes only with fromMoment or toMoment. Use before, after or since.'),
    path: ['cursor']
  })

const snapshot = { items: z.array(postSchema), cursor: z.string(), view: z.int() }

// One object, not a union of three, which would check every post once for each.
export const timelineSchema = z
  .object({
    older: z.string().nullable().describe('In a page'),
    newer: z.string().nullable().describe('In a page'),
    anchorId: z.string().nullable().describe('In a page: the post that it is around'),
    removedIds: z.array(z.string()).describe('With since'),
    more: z.boolean().describe('With since'),
    next: z.string().nullable().describe('With fromMoment or toMoment')
  })
  .partial()
  .extend(snapshot)

export const ownPostsSchema = listOf(ownPostSchema)

export const heatmapSchema = z.object({
  startAt: z.string().nullable(),
  version: z.int(),
  buckets: z.array(
    z.object({ index: z.int(), count: z.int(), intensity: z.number(), emojiKey: emojiKeySchema })
  )
})

export const highlightsSchema = z.object({
  items: z.array(z.object({ moment: z.int(), count: z.int(), post: postSchema })),
  view: z.int()
})
