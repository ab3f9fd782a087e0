import { nameKey, searchKey } from '@dialglow/rules/names'
import { isEqual } from 'es-toolkit'

import { findArtworkUrl } from '../artwork/index.js'
import { lockEpisodes, rewriteEpisode } from '../episodes/rewrite.js'
import { forbidden } from '../http/errors.js'
import { logAction } from '../moderation/log.js'
import { wakeEpisodesOf } from '../realtime/wake.js'
import { settleRequest } from '../requests/index.js'
import { followSlot } from '../slots/follow.js'
import { startSlot } from '../slots/open.js'
import { lockName, lockSchedule } from './locks.js'
import { claimName, warnOfSimilarName } from './namesakes.js'
import { getProgram } from './queries.js'

export async function correctProgram(tx, viewerId, id, { allowSimilar, useArtwork, ...changes }) {
  if (changes.name) await lockName(tx, nameKey(changes.name))
  await lockSchedule(tx, id)
  const before = await getProgram(tx, viewerId, id)
  if (!before.canEdit) throw forbidden()

  const after = { ...before, ...changes }
  const changed = (...fields) => fields.some(field => !isEqual(before[field], after[field]))
  const { name, genre, dayNote, timeZone, slot } = after

  if (changed('name')) {
    await claimName(tx, viewerId, name, id)
    await settleRequest(tx, after)
  }
  if (!allowSimilar && searchKey(name) !== searchKey(before.name)) {
    await warnOfSimilarName(tx, viewerId, name, id)
  }

  // An episode shows its program's name, starts by its zone, and may have come from its slot.
  if (changed('name')) await wakeEpisodesOf(tx, id)
  if (changed('timeZone', 'slot')) {
    for (const episode of await lockEpisodes(tx, id)) {
      const moved = changed('slot') ? followSlot(episode, before.slot, slot) : undefined
      if (moved || changed('timeZone')) await rewriteEpisode(tx, episode, moved, timeZone)
    }
  }

  const offered = useArtwork ? await findArtworkUrl(tx, nameKey(name)) : null
  const artworkUrl = useArtwork === false ? null : (offered ?? before.artworkUrl)
  await tx.query(
    `UPDATE programs SET name = $2, name_normalized = $3, name_loose = $4, genre = $5,
       day_note = $6, time_zone = $7, slot = $8, artwork_url = $9,
       day_note_by = CASE WHEN day_note = $6 THEN day_note_by ELSE $10 END
     WHERE id = $1`,
    [id, name, nameKey(name), searchKey(name), genre, dayNote, timeZone, slot, artworkUrl, viewerId]
  )
  if (slot && changed('slot', 'timeZone')) await startSlot(tx, id)

  if (viewerId !== before.creatorId) {
    await logAction(tx, {
      operatorId: viewerId,
      action: 'correct',
      targetType: 'program',
      targetId: id
    })
  }
  return getProgram(tx, viewerId, id)
}
