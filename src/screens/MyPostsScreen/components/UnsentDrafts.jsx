import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { SectionTitle } from '../../../ui/index.js'
import { DraftRow } from '../../components/DraftRow.jsx'

// Drafts from every episode, so that one refused after its room was closed can still be found.
export function UnsentDrafts({ drafts }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const open = ({ episodeId }) => navigation.navigate('Episode', { episodeId })

  return (
    <View style={styles.section}>
      <SectionTitle>{t('myPosts.unsent')}</SectionTitle>
      {drafts.map(({ id }) => (
        <DraftRow key={id} draftId={id} onOpen={open} />
      ))}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  section: { borderBottomWidth: space, borderColor: colors.surfaceVariant }
})
