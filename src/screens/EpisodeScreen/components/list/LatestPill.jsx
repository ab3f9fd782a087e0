import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUnseenCount } from '../../../../store/timeline/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Button } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

export function LatestPill() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { episode, along, actions } = useRoom()
  const count = useSelector(state => selectUnseenCount(state, episode.id))
  const destination = along ? t('timeline.toNeedle') : t('timeline.toLatest')

  return (
    <Button
      mode={count > 0 ? 'contained' : 'tonal'}
      icon="arrow-down"
      onPress={actions.showLatest}
      style={styles.pill}
    >
      {count > 0 ? t('timeline.unseen', { count }) : destination}
    </Button>
  )
}

const makeStyles = ({ space }) => ({
  pill: {
    position: 'absolute',
    bottom: space * 1.5,
    alignSelf: 'center',
    paddingLeft: space * 1.75,
    boxShadow: '0 3px 12px rgba(0, 0, 0, 0.3)'
  }
})
