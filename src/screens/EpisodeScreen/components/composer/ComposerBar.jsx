import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { selectUser } from '../../../../store/session/index.js'
import { useStyles } from '../../../../styles/index.js'
import { Notice } from '../../../../ui/index.js'
import { Composer } from './Composer.jsx'

// The foot of the room: the composer, or why this listener can't post.
export function ComposerBar({ composerRef }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const insets = useSafeAreaInsets()
  const user = useSelector(selectUser)

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {user?.status === 'suspended' ? (
        <ScrollView tabIndex={0} style={styles.suspension}>
          <Notice
            tone="error"
            icon="microphone-off"
            title={t('composer.suspended')}
            message={user.suspensionReason}
            style={styles.notice}
          />
        </ScrollView>
      ) : (
        <Composer ref={composerRef} />
      )}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  bar: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface
  },
  suspension: { maxHeight: space * 20 },
  notice: { margin: space * 1.25 }
})
