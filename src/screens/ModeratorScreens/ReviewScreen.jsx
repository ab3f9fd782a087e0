import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useGetReportCaseQuery } from '../../store/moderation/index.js'
import { useStyles } from '../../styles/index.js'
import { Notice } from '../../ui/index.js'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { AuthorRecord } from './components/AuthorRecord.jsx'
import { CardSkeletons } from '../components/CardSkeletons.jsx'
import { Decisions } from './components/Decisions.jsx'
import { ReasonsGiven } from './components/ReasonsGiven.jsx'
import { ReportedContent } from './components/ReportedContent.jsx'
import { ReportTags } from './components/ReportTags.jsx'
import { Whereabouts } from './components/Whereabouts.jsx'

export function ReviewScreen({ route }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const query = useGetReportCaseQuery(route.params.reportId)

  return (
    <Screen
      title={t('review.title')}
      scroll
      onRefresh={query.refetch}
      footer={query.data?.status === 'open' && <Decisions report={query.data} />}
    >
      <QueryView query={query} skeleton={<CardSkeletons heights={[48, 280, 120]} />}>
        {report => (
          <View style={styles.case}>
            {report.status !== 'open' && (
              <Notice tone="success" message={t(`review.closed.${report.status}`)} />
            )}
            <ReportTags report={report} />
            <Whereabouts targetType={report.targetType} target={report.target} />
            <ReportedContent report={report} />
            <ReasonsGiven reports={report.reports} total={report.reportCount} />
            {report.author && <AuthorRecord author={report.author} />}
          </View>
        )}
      </QueryView>
    </Screen>
  )
}

const makeStyles = ({ space }) => ({ case: { gap: space * 1.25, padding: space * 2 } })
