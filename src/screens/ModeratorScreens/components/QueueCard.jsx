import { useStyles } from '../../../styles/index.js'
import { Card } from '../../../ui/index.js'
import { ReportTags } from './ReportTags.jsx'
import { Whereabouts } from './Whereabouts.jsx'
import { Words } from './Words.jsx'

export function QueueCard({ report, onPress }) {
  const styles = useStyles(makeStyles)
  return (
    <Card style={styles.card} onPress={onPress}>
      <ReportTags report={report} />
      <Words words={report.content ?? report.target?.words} lines={3} />
      <Whereabouts targetType={report.targetType} target={report.target} lines={2} />
    </Card>
  )
}

const makeStyles = ({ space }) => ({
  card: { gap: space, marginHorizontal: space * 2, marginBottom: space * 1.5 }
})
