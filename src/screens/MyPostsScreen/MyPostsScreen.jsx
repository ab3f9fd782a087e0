import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDrafts } from '../../store/drafts/index.js'
import { useGetMyPostsInfiniteQuery } from '../../store/timeline/index.js'
import { EmptyState } from '../../ui/index.js'
import { PagedList } from '../components/PagedList.jsx'
import { Screen } from '../components/Screen.jsx'
import { MyPostRow } from './components/MyPostRow.jsx'
import { UnsentDrafts } from './components/UnsentDrafts.jsx'

const renderPost = ({ item }) => <MyPostRow post={item} />

export function MyPostsScreen({ navigation }) {
  const { t } = useTranslation()
  const query = useGetMyPostsInfiniteQuery()
  const drafts = useSelector(selectDrafts)

  return (
    <Screen title={t('myPosts.title')}>
      <PagedList
        query={query}
        renderItem={renderPost}
        header={drafts.length > 0 && <UnsentDrafts drafts={drafts} />}
        empty={
          drafts.length === 0 && (
            <EmptyState
              icon="message-text-outline"
              title={t('myPosts.empty.title')}
              message={t('myPosts.empty.message')}
              actions={[
                { label: t('myPosts.empty.find'), onPress: () => navigation.navigate('Home') }
              ]}
            />
          )
        }
      />
    </Screen>
  )
}
