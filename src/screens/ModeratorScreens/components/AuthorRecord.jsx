import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Avatar, Card, SectionTitle, Tag, Text, useFormat } from '../../../ui/index.js'
import { LogEntry } from './LogEntry.jsx'

const FIGURES = ['upheldCount', 'dismissedCount', 'suspensionCount']

export function AuthorRecord({ author }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()

  return (
    <View style={styles.section}>
      <SectionTitle flush>{t('review.record')}</SectionTitle>
      <Card flush>
        <View style={styles.person}>
          <Avatar handle={author.handle} />
          <View style={styles.names}>
            <Text variant="titleMedium" style={styles.handle}>
              {author.handle}
            </Text>
            <Text variant="bodyMedium" quiet>
              {t('review.joined', { date: format.day(author.createdAt) })}
            </Text>
            {author.status === 'suspended' && (
              <Tag tone="error" label={t('review.status.suspended')} />
            )}
          </View>
        </View>
        {author.actions.length === 0 ? (
          <Text variant="bodyMedium" quiet style={styles.clean}>
            {t('review.cleanRecord')}
          </Text>
        ) : (
          <View style={styles.figures}>
            {FIGURES.map(figure => (
              <View key={figure} style={styles.figure} accessible>
                <Text variant="titleLarge">{format.count(author[figure])}</Text>
                <Text variant="bodySmall" quiet>
                  {t(`review.figures.${figure}`)}
                </Text>
              </View>
            ))}
          </View>
        )}
        {author.actions.map(entry => (
          <LogEntry key={entry.id} entry={entry} />
        ))}
      </Card>
    </View>
  )
}

const makeStyles = ({ space, textScale }) => ({
  section: { gap: space * 1.25, marginTop: space * 1.5 },
  person: { flexDirection: 'row', gap: space * 1.5, padding: space * 2 },
  names: { flex: 1, alignItems: 'flex-start', gap: space / 4 },
  handle: { alignSelf: 'stretch' },
  clean: { paddingHorizontal: space * 2, paddingBottom: space * 2 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space,
    paddingHorizontal: space * 2,
    paddingBottom: space * 2
  },
  figure: { flexGrow: 1, flexBasis: space * 7.5 * textScale }
})
