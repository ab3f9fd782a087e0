// Subqueries that give the ids of programs worth a closer look. Their arguments are SQL, such as
// '$1'. Each reads a bounded stretch of an index, however many programs there are.

export const MOST_HOLDERS = 300
const NEIGHBOURS = 3

// Names that hold the key, once for each place where they do.
export const holding = key => `(SELECT program_id FROM name_suffixes
  WHERE suffix ^@ suffix_at(${key}, 1) ORDER BY suffix LIMIT ${MOST_HOLDERS})`

const besideEnding = (select, column) => `
  (${select} ${column} > ending ORDER BY ${column} LIMIT ${NEIGHBOURS}) UNION ALL
  (${select} ${column} <= ending ORDER BY ${column} DESC LIMIT ${NEIGHBOURS})`

// A name that shares a long run of characters with the key sorts next to one of the key's endings.
// Whole names get their own turn, or longer ones that hold them would crowd them out.
export const nearest = key => `(SELECT program_id FROM suffixes_of(${key}) ending, LATERAL (
  ${besideEnding('SELECT program_id, suffix FROM name_suffixes WHERE', 'suffix')} UNION ALL
  ${besideEnding(`SELECT id, name_loose FROM programs WHERE status = 'visible' AND`, 'name_loose')}
  ) near WHERE suffix ^@ left(ending, 2))`

// One slip leaves one half of a key whole, unless it swaps the two characters in the middle.
export function typoProofParts(key) {
  const characters = [...key]
  const middle = Math.floor(characters.length / 2)
  const [front, back] = [characters.slice(0, middle), characters.slice(middle)]
  const swapped = [...front.slice(0, -1), back[0], front.at(-1), ...back.slice(1)]
  return [front, back, swapped].map(part => part.join(''))
}

export const holdingAny = (...keys) => `(${keys.map(holding).join(' UNION ')})`
