import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useReviewReportMutation } from '../../../store/moderation/index.js'
import { selectUser } from '../../../store/session/index.js'
import { useStyles } from '../../../styles/index.js'
import { Button, useConfirm } from '../../../ui/index.js'
import { ActionBar } from '../../components/ActionBar.jsx'
import { useAttempt } from '../../components/useAttempt.js'

export function Decisions({ report }) {
  const { id: reportId, targetType, target, author } = report
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const confirm = useConfirm()
  const attempt = useAttempt()
  const me = useSelector(selectUser)
  const [review, { isLoading }] = useReviewReportMutation()

  async function decide(decision, question, doneMessage) {
    const done =
      (await confirm(question)) && (await attempt(review({ reportId, decision }), doneMessage))
    if (done) navigation.popTo('Moderator')
  }

  const dismiss = () =>
    decide(
      'dismiss',
      {
        title: t('review.confirmDismiss.title'),
        message: t('review.confirmDismiss.message'),
        confirmLabel: t('review.dismiss')
      },
      t('review.dismissed')
    )

  const remove = () =>
    decide(
      'remove',
      {
        title: t(`review.confirmRemove.${targetType}.title`),
        message: t(`review.confirmRemove.${targetType}.message`),
        confirmLabel: t('review.confirmRemove.label'),
        destructive: true
      },
      t('review.removed')
    )

  return (
    <ActionBar>
      <View style={styles.decisions}>
        {target && (
          <Button destructive disabled={isLoading} style={styles.main} onPress={remove}>
            {t('review.remove', { context: targetType })}
          </Button>
        )}
        <Button mode="outlined" disabled={isLoading} style={styles.other} onPress={dismiss}>
          {t('review.dismiss')}
        </Button>
        {author && author.id !== me?.id && (
          <Button
            mode="outlined"
            destructive
            disabled={isLoading}
            style={styles.other}
            onPress={() => navigation.navigate('Suspend', { reportId })}
          >
            {t('review.suspend')}
          </Button>
        )}
      </View>
    </ActionBar>
  )
}

const makeStyles = ({ space }) => ({
  decisions: { flexDirection: 'row', flexWrap: 'wrap', gap: space },
  main: { width: '100%' },
  other: { flexGrow: 1 }
})
