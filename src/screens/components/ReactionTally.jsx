import { EMOJI, EMOJI_KEYS } from '@dialglow/rules/posts'

import { Text, useFormat } from '../../ui/index.js'

// The reactions that a post drew, to read rather than to tap.
export function ReactionTally({ counts }) {
  const format = useFormat()
  const drawn = EMOJI_KEYS.filter(key => counts[key] > 0)
  if (drawn.length === 0) return null

  return (
    <Text quiet variant="bodyMedium">
      {drawn.map(key => `${EMOJI[key]}\u00A0${format.compact(counts[key])}`).join('\u2003')}
    </Text>
  )
}
