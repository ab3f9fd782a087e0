import { postInput } from '@dialglow/rules/posts'
import { problemsByField } from '@dialglow/rules/problems'
import { tidyText } from '@dialglow/rules/text'
import { dropRightWhile, pickBy } from 'es-toolkit'
import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { queueDraft, selectTyping, typingChanged } from '../../../../store/drafts/index.js'

const BLANK = { text: '' }

// Spare options left empty at the end are no mistake.
const withoutSpares = ([first, second, ...more]) => [
  first,
  second,
  ...dropRightWhile(more, option => !tidyText(option))
]

// What is being written for an episode: kept as it is typed, and checked by the server's rules.
export function useWriting(episode) {
  const dispatch = useDispatch()
  const writing = useSelector(state => selectTyping(state, episode.id)) ?? BLANK
  const [hasTried, setHasTried] = useState(false)

  const { poll } = writing
  const { data, error } = postInput.safeParse({
    ...writing,
    poll: poll && { ...poll, options: withoutSpares(poll.options) }
  })
  const problems = problemsByField(error?.issues ?? [])

  return {
    ...writing,
    // Something missing is only a problem once Send has been tapped.
    problems: pickBy(problems, ({ rule }) => hasTried || rule !== 'required'),

    change(changes) {
      const next = { ...writing, ...changes }
      const isBlank = !next.text && !next.poll && !next.replyToId
      if (!next.poll) setHasTried(false)
      dispatch(typingChanged({ episodeId: episode.id, typing: isBlank ? null : next }))
    },

    send() {
      setHasTried(Boolean(error && poll))
      if (data) dispatch(queueDraft({ episode, ...data }))
      return Boolean(data)
    }
  }
}
