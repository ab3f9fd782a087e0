import { nameKey } from '@dialglow/rules/names'
import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'

import { itemsOf } from '../../../store/api/index.js'
import { useSearchProgramsInfiniteQuery } from '../../../store/programs/index.js'
import { useStyles } from '../../../styles/index.js'
import { EmptyState, Notice } from '../../../ui/index.js'
import { PagedList } from '../../components/PagedList.jsx'
import { ProgramRow } from '../../components/ProgramRow.jsx'

const renderRow = ({ item }) => <ProgramRow program={item} />

export function SearchResults({ text }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const navigation = useNavigation()
  const query = useSearchProgramsInfiniteQuery(text)

  const offers = [
    {
      label: t('search.create'),
      onPress: () => navigation.navigate('CreateProgram', { name: text })
    },
    {
      label: t('search.request'),
      onPress: () => navigation.navigate('RequestProgram', { name: text })
    }
  ]
  // Near misses must not hide the way to add the program that was meant.
  const [best] = itemsOf(query.data)
  const onlyNearMisses = best && !query.hasNextPage && best.nameNormalized !== nameKey(text)
  const afterNearMisses = onlyNearMisses && {
    ListFooterComponent: (
      <Notice icon="radio" title={t('search.notThese')} actions={offers} style={styles.offers} />
    )
  }

  return (
    <PagedList
      query={query}
      renderItem={renderRow}
      onScrollBeginDrag={Keyboard.dismiss}
      header={<View style={styles.gap} />}
      empty={
        <EmptyState
          title={t('search.none', { text })}
          message={t('search.noneMessage')}
          actions={offers}
        />
      }
      {...afterNearMisses}
    />
  )
}

const makeStyles = ({ space }) => ({ gap: { height: space / 2 }, offers: { margin: space * 2 } })
