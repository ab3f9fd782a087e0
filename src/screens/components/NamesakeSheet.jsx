import { useTranslation } from 'react-i18next'

import { Button, Card } from '../../ui/index.js'
import { ClashSheet } from './ClashSheet.jsx'
import { ProgramRow } from './ProgramRow.jsx'

// The server leaves `existing` out when the listener has reported that program.
export function NamesakeSheet({ clash, anywayLabel, onOpen, onSaveAnyway, onDismiss }) {
  const { t } = useTranslation()
  const { code, existing } = clash
  const kind = code === 'similar_program' ? 'similar' : 'duplicate'

  return (
    <ClashSheet
      title={t(`programForm.${kind}`)}
      message={t(existing ? `programForm.${kind}Message` : 'programForm.duplicateReported')}
      onDismiss={onDismiss}
    >
      {existing && (
        <Card flush>
          <ProgramRow program={existing} chevron onPress={() => onOpen(existing)} />
        </Card>
      )}
      {kind === 'similar' && (
        <Button mode="outlined" onPress={onSaveAnyway}>
          {anywayLabel}
        </Button>
      )}
    </ClashSheet>
  )
}
