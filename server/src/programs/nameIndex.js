// Subqueries that give program ids from name_suffixes. `key` is SQL, such as '$1'. Each reads a
// bounded stretch of the index, and may name a program more than once.

const NEIGHBOURS = 3

export const holding = (key, limit) => `(SELECT program_id FROM name_suffixes
  WHERE suffix ^@ suffix_at(${key}, 1) ORDER BY suffix LIMIT ${limit})`

// Names that share a long run of characters with the key sort next to one of its suffixes.
export const nearest = key => `(SELECT program_id FROM suffixes_of(${key}) ending, LATERAL (
  (SELECT program_id FROM name_suffixes WHERE suffix >= ending ORDER BY suffix LIMIT ${NEIGHBOURS})
  UNION ALL
  (SELECT program_id FROM name_suffixes WHERE suffix < ending
   ORDER BY suffix DESC LIMIT ${NEIGHBOURS})) near)`
