import { SECTIONS } from '@dialglow/rules/programs'
import { useTranslation } from 'react-i18next'

import { useListProgramsInfiniteQuery } from '../../store/programs/index.js'
import { EmptyState } from '../../ui/index.js'
import { OnAirRow } from '../components/OnAirRow.jsx'
import { PagedList } from '../components/PagedList.jsx'
import { ProgramRow } from '../components/ProgramRow.jsx'
import { Screen } from '../components/Screen.jsx'

// All of one section of Home, or else the programs that the listener follows.
export function ProgramListScreen({ navigation, route }) {
  const { t } = useTranslation()
  const list = SECTIONS.find(section => section === route.params?.list) ?? 'following'
  const query = useListProgramsInfiniteQuery(list)
  const Row = list === 'onair' ? OnAirRow : ProgramRow
  const find = () => navigation.navigate('Search')

  return (
    <Screen title={t(`programLists.${list}.title`)}>
      <PagedList
        query={query}
        renderItem={({ item }) => <Row program={item} />}
        empty={
          <EmptyState
            icon="radio"
            title={t('programLists.emptyTitle')}
            message={t(`programLists.${list}.empty`)}
            actions={[{ icon: 'magnify', label: t('programLists.find'), onPress: find }]}
          />
        }
      />
    </Screen>
  )
}
