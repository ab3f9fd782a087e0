import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useStyles } from '../../styles/index.js'
import { splitLinks } from '../../tools/splitLinks.js'
import { Text, useToast } from '../../ui/index.js'

const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' }

// What a listener wrote, with its web addresses tappable.
export const LinkedText = ({ text, ...props }) => (
  <Text {...props}>
    {splitLinks(text).map((piece, index) =>
      piece.isLink ? <Link key={index} url={piece.text} /> : piece.text
    )}
  </Text>
)

function Link({ url }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const toast = useToast()

  const follow = event => {
    event?.preventDefault()
    Linking.openURL(url).catch(() => toast(t('post.linkFailed')))
  }

  return (
    <Text role="link" href={url} hrefAttrs={NEW_TAB} onPress={follow} style={styles.link}>
      {url}
    </Text>
  )
}

const makeStyles = ({ colors }) => ({
  link: { color: colors.primary, textDecorationLine: 'underline' }
})
