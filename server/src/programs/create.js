import { nameKey, searchKey } from '@dialglow/rules/names'

import { findArtworkUrl } from '../artwork/index.js'
import { settleRequest } from '../requests/index.js'
import { startSlot } from '../slots/open.js'
import { claimName } from './namesakes.js'
import { getProgram } from './queries.js'

// `creatorId` is null for a program that belongs to nobody.
export async function createProgram(tx, fields, creatorId) {
  const { name, genre, dayNote = '', timeZone = 'UTC', slot, useArtwork } = fields
  await claimName(tx, creatorId, name)
  const artworkUrl = useArtwork ? await findArtworkUrl(tx, nameKey(name)) : null
  const { id } = await tx.row(
    `INSERT INTO programs
       (name, name_normalized, name_loose, genre, day_note, time_zone, slot, artwork_url,
        creator_id, day_note_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $9) RETURNING id`,
    [name, nameKey(name), searchKey(name), genre, dayNote, timeZone, slot, artworkUrl, creatorId]
  )
  const program = await getProgram(tx, creatorId, id)
  if (slot) await startSlot(tx, id)
  await settleRequest(tx, program)
  return program
}
