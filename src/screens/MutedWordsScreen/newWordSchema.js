import { problem } from '@dialglow/rules/problems'
import { textField } from '@dialglow/rules/text'
import { z } from 'zod'

import { isMuted } from '../../tools/mutedWords.js'

export const WORD_MAX = 40
const MOST_WORDS = 200

const isSame = (one, other) => isMuted(one, [other]) && isMuted(other, [one])

export const newWordSchema = words =>
  z.object({
    word: textField({ min: 1, max: WORD_MAX })
      .refine(word => isMuted(word, [word]), problem('muted_nothing', 'This would match nothing.'))
      .refine(
        word => !words.some(muted => isSame(word, muted)),
        problem('muted_already', 'This is already muted.')
      )
      .refine(
        () => words.length < MOST_WORDS,
        problem('muted_too_many', 'Too many words are muted.', { max: MOST_WORDS })
      )
  })
