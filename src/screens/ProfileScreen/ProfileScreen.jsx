import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useGetProfileQuery } from '../../store/safety/index.js'
import { selectUser } from '../../store/session/index.js'
import { useStyles } from '../../styles/index.js'
import { ListRow } from '../../ui/index.js'
import { useBlockUser } from '../components/useBlockUser.js'
import { ProfileHeading } from './components/ProfileHeading.jsx'

// Report and Block never wait for the profile: they work on someone who is hidden, too.
export function ProfileScreen({ navigation, route }) {
  const { userId } = route.params
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const isMe = useSelector(selectUser)?.id === userId
  const query = useGetProfileQuery(userId)
  const blockUser = useBlockUser()

  function block() {
    navigation.goBack()
    blockUser({ id: userId, handle: query.currentData?.handle })
  }

  return (
    <>
      <ProfileHeading query={query} isMe={isMe} />
      {!isMe && (
        <View style={styles.actions}>
          <ListRow
            icon="flag-outline"
            title={t('profile.report')}
            description={t('profile.reportHint')}
            onPress={() => navigation.replace('Report', { targetType: 'user', targetId: userId })}
          />
          <ListRow
            icon="account-cancel-outline"
            title={t('profile.block')}
            description={t('profile.blockHint')}
            destructive
            onPress={block}
          />
        </View>
      )}
    </>
  )
}

const makeStyles = ({ colors, space }) => ({
  actions: { paddingTop: space, borderTopWidth: 1, borderTopColor: colors.outlineVariant }
})
