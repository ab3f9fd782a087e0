import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles/index.js'
import { Card, Text, useFormat } from '../../../ui/index.js'

export function RequestCard({ request, tag, inList, children }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const format = useFormat()
  const count = request.voteCount

  return (
    <Card style={[styles.card, inList && styles.inList]}>
      <View style={styles.heading}>
        <View accessible role="img" aria-label={t('request.votes', { count })} style={styles.tally}>
          <Text variant="titleLarge">{format.compact(count)}</Text>
          <Text variant="bodySmall" quiet>
            {t('request.voteUnit', { count })}
          </Text>
        </View>
        <View style={styles.words}>
          <Text variant="titleMedium">{request.name}</Text>
          <View style={styles.facts}>
            {tag}
            <Text variant="bodyMedium" quiet>
              {format.relative(request.createdAt)}
            </Text>
          </View>
        </View>
      </View>
      {children}
    </Card>
  )
}

const makeStyles = ({ colors, radius, space }) => ({
  card: { gap: space * 1.5 },
  inList: { marginHorizontal: space * 2, marginTop: space * 1.5 },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: space * 1.75 },
  tally: {
    minWidth: space * 7,
    alignItems: 'center',
    padding: space * 0.75,
    borderRadius: radius.medium,
    backgroundColor: colors.surfaceVariant
  },
  words: { flex: 1, alignSelf: 'center', gap: space / 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space }
})
