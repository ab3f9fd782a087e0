import { notFound } from '../../http/errors.js'
import { episodeVisible } from '../../visibility/index.js'

// Makes a reader of `columns` for the viewer $1 and the episode $2. It is one statement, so what it
// reads, the feed's `version` and the viewer's `view` all come from one snapshot.
export function snapshotReader(name, columns, joins = '') {
  const text = `
    SELECT (SELECT view FROM users WHERE id = $1), episode.version, ${columns}
    FROM episodes episode ${joins}
    WHERE episode.id = $2 AND ${episodeVisible('$1', 'episode')}`

  return async (db, viewer, episodeId, ...params) => {
    const snapshot = await db.row({ name, text }, [viewer.id, episodeId, ...params])
    if (!snapshot) throw notFound()
    return snapshot
  }
}
