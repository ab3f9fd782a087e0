import { z } from 'zod'

import { programInput, programNameField } from './programs.js'
import { textField } from './text.js'

export const REQUEST_STATUSES = ['open', 'approved', 'rejected']
export const REQUEST_NOTE_MAX = 280
export const REJECTION_REASON_MAX = 200

export const requestInput = z.object({
  name: programNameField,
  note: textField({ max: REQUEST_NOTE_MAX, multiline: true }).nullish()
})

export const approvalInput = programInput.pick({ genre: true, dayNote: true, timeZone: true })

export const rejectionInput = z.object({
  reason: textField({ max: REJECTION_REASON_MAX, multiline: true }).nullish()
})
