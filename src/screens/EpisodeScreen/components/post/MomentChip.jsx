import { useTranslation } from 'react-i18next'

import { TOUCH_TARGET, useStyles } from '../../../../styles/index.js'
import { Tag, Touchable } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

export function MomentChip({ moment }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { format, actions } = useRoom()
  const time = format.moment(moment)

  return (
    <Touchable
      aria-label={t('post.goToMoment', { time })}
      onPress={() => actions.showMoment(moment)}
      style={styles.target}
    >
      <Tag icon="headphones" label={t('post.listenedLater', { time })} />
    </Touchable>
  )
}

const makeStyles = ({ space }) => ({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -space / 2,
    marginBottom: -space
  }
})
