import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectTyping, typingChanged } from '../../../store/drafts/index.js'
import { useStyles } from '../../../styles/index.js'
import { Notice, Text } from '../../../ui/index.js'

// What was half typed in a room that has gone, so that it can still be copied.
export function UnsentText({ episodeId }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(makeStyles)
  const text = useSelector(state => selectTyping(state, episodeId)?.text)
  if (!text) return null

  const discard = () => dispatch(typingChanged({ episodeId, typing: null }))
  return (
    <Notice
      icon="pencil-outline"
      title={t('timeline.gone.typed')}
      actions={[{ label: t('general.discard'), onPress: discard }]}
      style={styles.notice}
    >
      <Text selectable>{text}</Text>
    </Notice>
  )
}

const makeStyles = ({ space }) => ({ notice: { margin: space * 2 } })
