import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { refreshProgramLists, useGetShelfQuery } from '../../store/programs/index.js'
import { useStyles } from '../../styles/index.js'
import { EmptyState, Icon, Text, Touchable, useActionMenu } from '../../ui/index.js'
import { ContinueListening } from '../components/ContinueListening.jsx'
import { QueryView } from '../components/QueryView.jsx'
import { Screen } from '../components/Screen.jsx'
import { searchPill } from '../components/searchPill.js'
import { useOnReturn } from '../components/useOnReturn.js'
import { OnAirNow } from './components/OnAirNow.jsx'
import { Shelf, ShelfSkeleton } from './components/Shelf.jsx'

const SHELVES = ['popular', 'recent', 'new', 'following']

export function HomeScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const dispatch = useDispatch()
  const openMenu = useActionMenu()
  const shelves = {
    popular: useGetShelfQuery('popular'),
    recent: useGetShelfQuery('recent'),
    new: useGetShelfQuery('new'),
    following: useGetShelfQuery('following')
  }

  const refresh = useCallback(() => dispatch(refreshProgramLists()), [dispatch])
  useOnReturn(refresh)

  const waysToAdd = [
    { icon: 'plus', label: t('home.create'), onPress: () => navigation.navigate('CreateProgram') },
    {
      icon: 'hand-back-right-outline',
      label: t('home.request'),
      onPress: () => navigation.navigate('RequestProgram')
    }
  ]
  const add = () => openMenu({ title: t('home.add'), items: waysToAdd })

  return (
    <Screen
      logo
      scroll
      title={t('general.appName')}
      actions={[{ icon: 'plus', label: t('home.add'), onPress: add }]}
      onRefresh={refresh}
    >
      <Touchable onPress={() => navigation.navigate('Search')} style={styles.search}>
        <Icon name="magnify" />
        <Text quiet>{t('search.field')}</Text>
      </Touchable>
      <OnAirNow />
      <ContinueListening />
      <QueryView
        query={{ ...shelves.new, refetch: refresh }}
        skeleton={SHELVES.map(list => (
          <ShelfSkeleton key={list} titled />
        ))}
        empty={
          <EmptyState
            icon="radio"
            title={t('home.empty.title')}
            message={t('home.empty.message')}
            actions={waysToAdd}
          />
        }
      >
        {() => SHELVES.map(list => <Shelf key={list} list={list} query={shelves[list]} />)}
      </QueryView>
    </Screen>
  )
}

const makeStyles = theme => ({ search: searchPill(theme) })
