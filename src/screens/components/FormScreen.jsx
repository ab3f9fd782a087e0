import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useStyles, useTheme } from '../../styles/index.js'
import { Button, FormError, SubmitContext, Text } from '../../ui/index.js'
import { ActionBar } from './ActionBar.jsx'
import { Screen } from './Screen.jsx'
import { useLeaveGuard } from './useLeaveGuard.js'

// The button rides above the keyboard, and the field in use scrolls clear of both.
// A `quick` form has one short field: Enter sends it, and leaving it asks nothing.
export function FormScreen({
  form,
  onSubmit,
  submitLabel,
  submitDisabled,
  destructive,
  quick,
  children,
  ...screen
}) {
  const { t } = useTranslation()
  const { space } = useTheme()
  const styles = useStyles(makeStyles)
  const insets = useSafeAreaInsets()
  const [barHeight, setBarHeight] = useState(0)
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control })
  // The field at fault may be out of sight, and then the button would seem to do nothing.
  const { root, body, ...fieldErrors } = errors
  const pointsUp = !quick && Object.keys(fieldErrors).length > 0
  const submit = form.submit(onSubmit)

  useLeaveGuard(!quick && isDirty && !isSubmitting)

  return (
    <Screen offlineMessage={t('frame.offlineForm')} {...screen}>
      <KeyboardAwareScrollView
        bottomOffset={barHeight + space * 6}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        <SubmitContext value={quick && !submitDisabled ? submit : undefined}>
          {children}
        </SubmitContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ActionBar onLayout={event => setBarHeight(event.nativeEvent.layout.height)}>
          <FormError form={form} />
          {pointsUp && (
            <Text variant="bodyMedium" style={styles.pointer}>
              {t('frame.seeAbove')}
            </Text>
          )}
          <Button
            large
            destructive={destructive}
            disabled={submitDisabled}
            loading={isSubmitting}
            onPress={submit}
          >
            {submitLabel ?? t('general.save')}
          </Button>
        </ActionBar>
      </KeyboardStickyView>
    </Screen>
  )
}

const makeStyles = ({ colors, space }) => ({
  pointer: { textAlign: 'center', color: colors.error },
  fields: { gap: space * 2.5, paddingHorizontal: space * 2, paddingVertical: space * 2.5 }
})
