import { z } from 'zod'

import { problem } from './problems.js'
import { textField } from './text.js'

export const REPORT_TARGETS = ['post', 'program', 'meetup', 'user']
export const REPORT_REASONS = ['spam', 'harassment', 'sexual', 'danger', 'other']

export const REPORT_NOTE_MAX = 500
export const SUSPENSION_REASON_MAX = 200

export const ALERT_AFTER_HOURS = 20
export const OVERDUE_AFTER_HOURS = 24

export const reportInput = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: z.string(),
  reason: z
    .string()
    .refine(
      reason => REPORT_REASONS.includes(reason),
      problem('report_reason', `Choose one of: ${REPORT_REASONS.join(', ')}.`)
    )
    .describe(REPORT_REASONS.join(', ')),
  note: textField({ max: REPORT_NOTE_MAX, multiline: true }).nullish()
})

export const suspensionInput = z.object({
  reason: textField({ min: 1, max: SUSPENSION_REASON_MAX }),
  removeContent: z.boolean().default(false),
  removeRecent: z.boolean().default(false)
})
