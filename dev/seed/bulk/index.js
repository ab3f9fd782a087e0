// A large community, the same each time, for timing queries. Every name in it is invented.
import { nameKey, searchKey } from '@dialglow/rules/names'
import { mapValues, range } from 'es-toolkit'

import { newToken } from '../../../server/src/accounts/sessions.js'
import { catalog, planCatalog } from './catalog.js'
import { meetups } from './meetups.js'
import { nameInventor } from './names.js'
import { people } from './people.js'
import { FULL_SIZE, START_PLAN } from './plan.js'
import { reports } from './reports.js'
import { planTalk, talk } from './talk.js'
import { withoutIndexes } from './withoutIndexes.js'

const ROOMY = `SET LOCAL work_mem = '256MB'; SET LOCAL maintenance_work_mem = '256MB'`

function planNames(db, count) {
  const names = range(count).map(nameInventor('programs'))
  return db.query(
    `CREATE UNLOGGED TABLE plan.names AS SELECT n::integer, name, key, loose
     FROM unnest($1::text[], $2::text[], $3::text[]) WITH ORDINALITY given (name, key, loose, n)`,
    [names, names.map(nameKey), names.map(searchKey)]
  )
}

// Fills an empty database with `share` of the full size. User n's token is `tokenPrefix` + n.
export async function seedBulk(db, share) {
  const size = mapValues(FULL_SIZE, count => Math.round(count * share))
  const tokenPrefix = newToken()
  const run = sql => db.transaction(tx => tx.query(`${ROOMY}; ${sql}`))

  await run(START_PLAN)
  await Promise.all([
    run(`${planCatalog(size)}; ${planTalk(size)}; ANALYZE plan.episodes, plan.follows, plan.posts`),
    planNames(db, size.programs + size.requests)
  ])
  const statements = [talk, catalog, people, meetups, reports].flatMap(of => of(size, tokenPrefix))
  await withoutIndexes(db, run, () => Promise.all(statements.map(run)))
  await run('DROP SCHEMA plan CASCADE')
  await db.query('VACUUM ANALYZE')
  return { size, tokenPrefix }
}
