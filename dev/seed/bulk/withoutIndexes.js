import { partition } from 'es-toolkit'

const DEFINITIONS = `
  SELECT contype = 'f' AS foreign_key,
    format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
    format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
      pg_get_constraintdef(oid)) AS create
  FROM pg_constraint WHERE connamespace = 'public'::regnamespace AND contype IN ('f', 'p', 'u')
  UNION ALL
  SELECT false, format('DROP INDEX %I', indexname), indexdef FROM pg_indexes
  WHERE schemaname = 'public' AND indexname NOT IN (SELECT conname FROM pg_constraint)
  ORDER BY foreign_key DESC, "create"`

// Building an index once is many times quicker than keeping it up row by row. Putting the
// constraints back checks all that was loaded.
export async function withoutIndexes(db, run, load) {
  const definitions = await db.rows(DEFINITIONS)
  for (const { drop } of definitions) await db.query(drop)
  await load()
  const [foreignKeys, indexes] = partition(definitions, ({ foreignKey }) => foreignKey)
  await Promise.all(indexes.map(({ create }) => run(create)))
  for (const { create } of foreignKeys) await run(create)
}
