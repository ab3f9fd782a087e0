import { memo } from 'react'

import { LinkedText } from '../../../components/LinkedText.jsx'

const MOST_LINES = 10

// Line breaks past these run on as spaces, or one post could push the whole room out of view.
function capLines(text) {
  let lines = 1
  return text.replace(/[\n\v\f\u0085\u2028\u2029]/g, () => (++lines > MOST_LINES ? ' ' : '\n'))
}

export const PostText = memo(function PostText({ text }) {
  return <LinkedText text={capLines(text)} />
})
