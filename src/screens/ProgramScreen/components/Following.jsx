import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAskForNotifications } from '../../../store/notifications/index.js'
import { useSetFollowingMutation } from '../../../store/programs/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, Text, useErrorMessage, useToast } from '../../../ui/index.js'

// A tap shows at once. One request goes at a time, and the last tap wins.
function useFollowToggle(program) {
  const toast = useToast()
  const errorMessage = useErrorMessage()
  const askForNotifications = useAskForNotifications()
  const [setFollowing] = useSetFollowingMutation()
  const [unconfirmed, setUnconfirmed] = useState()
  const wanted = useRef(undefined)
  const following = unconfirmed ?? program.following

  async function toggle() {
    const sending = wanted.current !== undefined
    wanted.current = !following
    setUnconfirmed(!following)
    if (sending) return

    let sent, answer
    do {
      sent = wanted.current
      answer = await setFollowing({ id: program.id, following: sent })
    } while (!answer.error && sent !== wanted.current)
    wanted.current = undefined
    setUnconfirmed(undefined)
    if (answer.error) toast(errorMessage(answer.error))
    else if (sent) askForNotifications()
  }

  return [following, toggle]
}

export function Following({ program }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const [following, toggle] = useFollowToggle(program)
  const count = program.followerCount + Number(following) - Number(program.following)

  return (
    <>
      <Text variant="bodyMedium" quiet>
        {t('program.followers', { count })}
      </Text>
      <Button
        mode={following ? 'tonal' : 'contained'}
        icon={following ? 'check' : 'plus'}
        onPress={toggle}
        style={styles.button}
      >
        {t(following ? 'program.following' : 'program.follow')}
      </Button>
    </>
  )
}

const makeStyles = ({ space }) => ({ button: { alignSelf: 'flex-start', marginTop: space } })
