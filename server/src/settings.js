import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { isRegion } from '@dialglow/rules/accounts'
import { attempt, camelCase, mapKeys, omitBy } from 'es-toolkit'
import { z } from 'zod'

const whole = z.coerce.number().int()
const list = z.string().transform(text => text.split(/[\s,]+/).filter(Boolean))
const address = (protocol, example) =>
  z
    .url({ protocol, error: `must look like ${example}` })
    .refine(url => !attempt(() => decodeURIComponent(url))[0], 'must have each % written as %25')
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list addresses or ranges, as in 10.0.0.5,10.1.0.0/16'
)

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: whole.min(2).default(10),
  DATABASE_TIMEOUT_MS: whole.min(100).default(10_000),
  SMTP_URL: address(/^smtps?$/, 'smtp://user:password@host:587').optional(),
  MAIL_FROM: z.string().includes('@', 'must hold a mail address').optional(),
  SMS_GATEWAY_URL: address(/^https?$/, 'https://host/path').optional(),
  SMS_REGIONS: z
    .string()
    .toUpperCase()
    .pipe(list)
    .pipe(z.array(z.string().refine(isRegion, 'must list two-letter countries, as in JP,GB')))
    .default([]),
  SMS_DAILY_LIMIT: whole.min(1).default(500),
  PORT: whole.min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://dialglow.example.com')
    .transform(url => new URL(url).origin)
    .optional(),
  TRUST_PROXY: list.pipe(z.array(proxy)).default(['loopback']),
  CONTACT_EMAIL: z.email('must be a mail address').optional(),
  MAX_OPEN_REQUESTS: whole.min(1).default(10_000),
  APP_FOLDER: z
    .string()
    .refine(existsSync, 'must be a folder that exists')
    .default(fileURLToPath(new URL('../../dist', import.meta.url))),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['silent', 'error', 'warn', 'info']))
    .default('warn')
})

// A mistake in how the server was set up. Its message alone says what to do.
export class SetupError extends Error {}

// SMS_DAILY_LIMIT becomes settings.smsDailyLimit. A blank value counts as not set.
export function readSettings(environment) {
  const given = omitBy(environment, value => !value?.trim())
  const { data, error } = environmentSchema.safeParse(given)
  if (error) {
    throw new SetupError(error.issues.map(issue => `${issue.path[0]}: ${issue.message}`).join('\n'))
  }
  return mapKeys(data, (_, name) => camelCase(name))
}
