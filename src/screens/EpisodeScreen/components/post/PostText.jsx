import { memo } from 'react'

import { useStyles } from '../../../../styles/index.js'
import { Text } from '../../../../ui/index.js'
import { splitLinks } from './splitLinks.js'

const MOST_LINES = 10
const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' }

// Line breaks past these run on as spaces, or one post could push the whole room out of view.
function capLines(text) {
  let lines = 1
  return text.replace(/[\n\v\f\u0085\u2028\u2029]/g, () => (++lines > MOST_LINES ? ' ' : '\n'))
}

export const PostText = memo(function PostText({ text, onLink }) {
  const styles = useStyles(makeStyles)
  const follow = url => event => {
    event?.preventDefault()
    onLink(url)
  }

  return (
    <Text>
      {splitLinks(capLines(text)).map((piece, index) =>
        piece.isLink ? (
          <Text
            key={index}
            role="link"
            href={piece.text}
            hrefAttrs={NEW_TAB}
            onPress={follow(piece.text)}
            style={styles.link}
          >
            {piece.text}
          </Text>
        ) : (
          piece.text
        )
      )}
    </Text>
  )
})

const makeStyles = ({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' }
})
