import { useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { selectDraftIds } from '../../../../store/drafts/index.js'
import { EmptyState, useErrorMessage } from '../../../../ui/index.js'
import { DraftRow } from '../../../components/DraftRow.jsx'

// Says why there are no posts. Drafts stay in sight below, whatever the reason.
export function NoPosts({ episodeId, onEditDraft, children }) {
  const draftIds = useSelector(state => selectDraftIds(state, episodeId))
  const view = useRef(null)

  return (
    <ScrollView
      ref={view}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={() => draftIds.length && view.current?.scrollToEnd({ animated: false })}
    >
      {children}
      {draftIds.map(draftId => (
        <DraftRow key={draftId} draftId={draftId} onEdit={onEditDraft} />
      ))}
    </ScrollView>
  )
}

export function LoadFailure({ error, onRetry }) {
  const { t } = useTranslation()
  const errorMessage = useErrorMessage()
  return (
    <EmptyState
      icon={error?.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('frame.failed')}
      message={errorMessage(error)}
      actions={[{ label: t('general.retry'), onPress: onRetry }]}
    />
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } })
