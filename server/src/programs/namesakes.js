import { likeness } from '@dialglow/rules/likeness'
import { nameKey, searchKey } from '@dialglow/rules/names'
import { maxBy } from 'es-toolkit'

import { ApiError } from '../http/errors.js'
import { lockName } from './locks.js'
import { holdingAny, nearest, typoProofParts } from './nameIndex.js'
import { findProgramByName, getProgram, VISIBLE } from './queries.js'

// Refuses a name that a program has, and keeps it free until the transaction ends.
export async function claimName(tx, viewerId, name, programId) {
  const key = nameKey(name)
  await lockName(tx, key)
  const holder = await findProgramByName(tx, null, key)
  if (!holder || holder.id === programId) return

  const existing = await findProgramByName(tx, viewerId, key)
  const message = existing
    ? 'A program with this name exists.'
    : 'A program with this name exists. It is hidden from you because you reported it.'
  throw new ApiError(409, 'duplicate_program', message, { existing })
}

export async function warnOfSimilarName(db, viewerId, name, programId) {
  const key = searchKey(name)
  const candidates = await db.rows(
    `SELECT p.id, p.name_loose FROM programs p
     WHERE (p.id = ANY (ARRAY${nearest('$2')})
         OR p.id = ANY (ARRAY${holdingAny('$4', '$5', '$6')})
           AND abs(length(p.name_loose) - length($2)) <= 1)
       AND p.id IS DISTINCT FROM $3 AND ${VISIBLE}
     ORDER BY p.score7d DESC, p.id`,
    [viewerId, key, programId, ...typoProofParts(key)]
  )
  const closest = maxBy(
    candidates.map(({ id, nameLoose }) => ({ id, alike: likeness(key, nameLoose) })),
    ({ alike }) => alike
  )
  if (!closest?.alike) return
  throw new ApiError(409, 'similar_program', 'A program with a similar name exists.', {
    existing: await getProgram(db, viewerId, closest.id)
  })
}
