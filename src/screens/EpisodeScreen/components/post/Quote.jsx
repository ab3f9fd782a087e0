import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { TOUCH_TARGET, useStyles } from '../../../../styles/index.js'
import { Text, Touchable } from '../../../../ui/index.js'
import { useRoom } from '../RoomContext.js'

export function Quote({ parent }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const { actions } = useRoom()
  const words = { handle: parent.authorHandle, text: parent.text.replace(/\s+/g, ' ') }

  return (
    <Touchable
      aria-label={t('post.inReplyTo', words)}
      onPress={() => actions.showPost(parent)}
      style={styles.target}
    >
      <View style={styles.rule}>
        <Text quiet variant="bodyMedium" numberOfLines={1}>
          {`${words.handle}: ${words.text}`}
        </Text>
      </View>
    </Touchable>
  )
}

const makeStyles = ({ colors, space }) => ({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', marginVertical: -space },
  rule: { paddingLeft: space, borderLeftWidth: 2, borderColor: colors.primary }
})
