import { LANGUAGES } from '@dialglow/rules/accounts'
import { z } from 'zod'

// A user as they see themselves. It holds their address, so it is sent to nobody else.
export const userSchema = z.object({
  id: z.string(),
  handle: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: z.enum(LANGUAGES),
  role: z.enum(['listener', 'operator']),
  status: z.enum(['active', 'suspended']),
  suspensionReason: z.string().nullable(),
  view: z.int(),
  guidelinesAcceptedAt: z.string().nullable(),
  createdAt: z.string()
})

export const USER_COLUMNS = `users.id, handle, email, phone, language, role, status,
  suspension_reason, view, guidelines_accepted_at, users.created_at`
