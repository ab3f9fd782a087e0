import { REPORT_REASONS, REPORT_TARGETS } from '@dialglow/rules/reports'
import { z } from 'zod'

export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string().nullable(),
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  authorId: z.string().nullable(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  createdAt: z.string(),
  status: z.enum(['open', 'actioned', 'dismissed']),
  reviewedAt: z.string().nullable(),
  reviewerId: z.string().nullable()
})
