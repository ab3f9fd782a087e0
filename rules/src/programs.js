import { z } from 'zod'

import { nameKey } from './names.js'
import { problem } from './problems.js'
import { slotInput } from './slots.js'
import { textField } from './text.js'
import { timeZoneField } from './zones.js'

export const GENRES = [
  'comedy',
  'talk',
  'music',
  'news',
  'sports',
  'anime',
  'drama',
  'culture',
  'other'
]
export const SECTIONS = ['popular', 'recent', 'new', 'onair']
export const PROGRAM_NAME_MAX = 60
export const DAY_NOTE_MAX = 40

// NFKC spells some single characters as whole phrases, and a key has to fit in an index.
const KEY_MAX_UNITS = 800

const nameText = min =>
  textField({ min, max: PROGRAM_NAME_MAX }).refine(
    name => nameKey(name).length <= KEY_MAX_UNITS,
    problem('too_long', `Use at most ${PROGRAM_NAME_MAX} characters.`, { max: PROGRAM_NAME_MAX })
  )

export const programNameField = nameText(2).refine(
  name => nameKey(name) !== '',
  problem('only_punctuation', 'A name needs more than spaces and punctuation.')
)
export const searchField = nameText(0)
export const dayNoteField = textField({ max: DAY_NOTE_MAX })
export const genreField = z
  .string()
  .refine(
    genre => GENRES.includes(genre),
    problem('bad_genre', `Choose one of: ${GENRES.join(', ')}.`)
  )
  .meta({ enum: GENRES })

const fields = z.object({
  name: programNameField,
  genre: genreField,
  dayNote: dayNoteField,
  timeZone: timeZoneField,
  slot: slotInput.nullish(),
  useArtwork: z.boolean().optional().describe('Show the artwork that the catalog has for the name'),
  allowSimilar: z.boolean().optional()
})

export const programInput = fields.extend({
  dayNote: dayNoteField.default(''),
  timeZone: timeZoneField.default('UTC')
})

export const programChanges = fields.partial()
