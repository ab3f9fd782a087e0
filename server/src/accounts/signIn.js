import { codeSchema } from '@dialglow/rules/accounts'

import { ApiError } from '../http/errors.js'
import { hashCode, sha256 } from './hash.js'
import { startSession } from './sessions.js'
import { USER_COLUMNS } from './user.js'

const MAX_TRIES = 5

// The update locks the row, so guesses sent together are still counted one by one.
async function redeemCode(tx, challengeId, code) {
  const challengeHash = sha256(challengeId)
  const attempt = await tx.row(
    `UPDATE sign_in_codes SET tries = tries + 1
     WHERE challenge_hash = $1 AND tries < ${MAX_TRIES} AND expires_at > now()
     RETURNING code_hash = $2 AS correct`,
    [challengeHash, hashCode(challengeId, code)]
  )
  if (!attempt?.correct) return undefined
  return tx.row(
    'DELETE FROM sign_in_codes WHERE challenge_hash = $1 RETURNING email, phone, language',
    [challengeHash]
  )
}

const findOrCreateUser = (tx, { email, phone, language }) =>
  tx.row(
    `INSERT INTO users (email, phone, language) VALUES ($1, $2, coalesce($3, 'en'))
     ON CONFLICT (${email ? 'email' : 'phone'}) WHERE status <> 'deleted'
       DO UPDATE SET language = coalesce($3, users.language)
     RETURNING ${USER_COLUMNS}`,
    [email, phone, language]
  )

const sessionFor = (db, challengeId, code) =>
  db.transaction(async tx => {
    const owner = await redeemCode(tx, challengeId, code)
    // Not thrown, because a wrong try has to be committed.
    if (!owner) return undefined
    const user = await findOrCreateUser(tx, owner)
    return { token: await startSession(tx, user.id), user }
  })

export async function signIn(db, { challengeId, code }) {
  const typed = codeSchema.safeParse({ code })
  const session = typed.success && (await sessionFor(db, challengeId, typed.data.code))
  if (!session) throw new ApiError(400, 'invalid_code', 'That code is wrong, used or expired.')
  return session
}
