import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../../styles/index.js'
import { Skeleton } from '../../../../ui/index.js'

const LINES = ['82%', '58%', '91%', '67%', '76%', '49%']

export function PostSkeletons() {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)

  return (
    <View accessible role="progressbar" aria-label={t('general.loading')} style={styles.list}>
      {LINES.map(width => (
        <View key={width} style={styles.row}>
          <Skeleton width={36} height={36} radius={18} />
          <View style={styles.lines}>
            <Skeleton width="34%" height={12} />
            <Skeleton width={width} />
            <Skeleton height={32} radius={16} style={styles.reactions} />
          </View>
        </View>
      ))}
    </View>
  )
}

const makeStyles = ({ colors, space }) => ({
  list: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    gap: space * 1.5,
    paddingHorizontal: space * 2,
    paddingVertical: space * 1.75,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant
  },
  lines: { flex: 1, gap: space * 1.25 },
  reactions: { maxWidth: 375, opacity: 0.5 }
})
