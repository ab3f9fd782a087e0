import { SUSPENSION_REASON_MAX, suspensionInput } from '@dialglow/rules/reports'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGetReportCaseQuery, useReviewReportMutation } from '../../store/moderation/index.js'
import { CheckField, Notice, TextField, useSchemaForm, useToast } from '../../ui/index.js'
import { FormScreen } from '../components/FormScreen.jsx'
import { WhenLoaded } from '../components/WhenLoaded.jsx'

const BLANK = { reason: '', removeContent: false, removeRecent: false }

export function SuspendScreen({ navigation, route }) {
  const { reportId } = route.params
  const { t } = useTranslation()
  const toast = useToast()
  const query = useGetReportCaseQuery(reportId)
  const [review] = useReviewReportMutation()
  const form = useSchemaForm(suspensionInput, BLANK)
  const title = t('review.suspend')

  async function submit(body) {
    await review({ reportId, decision: 'suspend', body }).unwrap()
    toast(t('suspend.done'))
    navigation.popTo('Moderator')
  }

  return (
    <WhenLoaded title={title} query={query}>
      {({ author, targetType }) => (
        <FormScreen
          title={title}
          form={form}
          onSubmit={submit}
          submitLabel={t('suspend.submit')}
          submitDisabled={!author}
          destructive
        >
          <Notice
            icon="account-lock-outline"
            title={author?.handle}
            message={author ? t('suspend.effect') : t('errors.no_author')}
          />
          <TextField
            form={form}
            name="reason"
            label={t('suspend.reason')}
            hint={t('suspend.reasonHint')}
            max={SUSPENSION_REASON_MAX}
            multiline
          />
          <View>
            {targetType !== 'user' && (
              <CheckField
                form={form}
                name="removeContent"
                label={t(`suspend.removeContent.${targetType}`)}
              />
            )}
            <CheckField form={form} name="removeRecent" label={t('suspend.removeRecent')} />
          </View>
        </FormScreen>
      )}
    </WhenLoaded>
  )
}
