import { POLL_DURATIONS, POLL_OPTION_MAX, POLL_OPTIONS } from '@dialglow/rules/posts'
import { omit } from 'es-toolkit'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, TextInput, View } from 'react-native'

import { TOUCH_TARGET, useStyles, useTheme } from '../../../../styles/index.js'
import { Button, Chip, IconButton, Text, useConfirm } from '../../../../ui/index.js'
import { FieldNote } from './FieldNote.jsx'

export const NEW_POLL = { options: ['', ''], duration: '1h' }

export function PollEditor({ poll, problems, onChange, onDone }) {
  const { t } = useTranslation()
  const styles = useStyles(makeStyles)
  const confirm = useConfirm()
  const { options } = poll
  const setOptions = changed => onChange({ ...poll, options: changed })
  const inputs = useRef([])
  const [added, setAdded] = useState(null)

  const add = () => {
    setOptions([...options, ''])
    setAdded(options.length)
  }
  const goOnFrom = index =>
    index + 1 < options.length ? inputs.current[index + 1].focus() : onDone()

  const remove = async () => {
    const question = {
      title: t('composer.removePollTitle'),
      message: t('composer.removePollMessage'),
      confirmLabel: t('general.discard'),
      destructive: true
    }
    if (!options.some(Boolean) || (await confirm(question))) onChange(undefined)
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.editor}>
      <View style={styles.line}>
        <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
          {t('poll.title')}
        </Text>
        <IconButton icon="close" size={20} label={t('composer.removePoll')} onPress={remove} />
      </View>
      {options.map((option, index) => (
        <Option
          key={index}
          ref={input => void (inputs.current[index] = input)}
          autoFocus={index === added}
          onSubmitEditing={() => goOnFrom(index)}
          number={index + 1}
          value={option}
          problem={problems[`poll.options.${index}`]}
          onChange={text => setOptions(options.map((old, at) => (at === index ? text : old)))}
          onRemove={
            options.length > POLL_OPTIONS.min &&
            (() => setOptions(options.filter((_, at) => at !== index)))
          }
        />
      ))}
      {options.length < POLL_OPTIONS.max && (
        <Button mode="text" icon="plus" onPress={add} style={styles.add}>
          {t('composer.addOption')}
        </Button>
      )}
      <Text quiet variant="bodySmall">
        {t('composer.duration')}
      </Text>
      <View role="radiogroup" aria-label={t('composer.duration')} style={styles.durations}>
        {POLL_DURATIONS.map(duration => (
          <Chip
            key={duration}
            role="radio"
            selected={poll.duration === duration}
            onPress={() => onChange({ ...poll, duration })}
          >
            {t(`composer.durations.${duration}`)}
          </Chip>
        ))}
      </View>
    </ScrollView>
  )
}

function Option({ number, value, problem, onChange, onRemove, ...input }) {
  const { t } = useTranslation()
  const { colors, dark } = useTheme()
  const styles = useStyles(makeStyles)
  const label = t('composer.option', { number })

  return (
    <View style={styles.option}>
      <View style={styles.line}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(problem)}
          placeholder={label}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          value={value}
          onChangeText={onChange}
          style={[styles.input, problem && styles.invalid]}
          enterKeyHint="next"
          submitBehavior="submit"
          {...input}
        />
        {onRemove && (
          <IconButton
            icon="minus-circle-outline"
            size={20}
            label={t('composer.removeOption', { number })}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldNote text={value} max={POLL_OPTION_MAX} problem={problem} style={styles.note} />
    </View>
  )
}

const makeStyles = ({ colors, fonts, radius, space }) => ({
  editor: { paddingLeft: space * 2, paddingRight: space * 1.5, paddingTop: space / 2 },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  option: { marginBottom: space * 0.75 },
  input: {
    ...omit(fonts.bodyLarge, ['lineHeight']),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space * 1.5,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
    color: colors.onSurface,
    backgroundColor: colors.surfaceVariant
  },
  invalid: { borderColor: colors.error },
  note: { paddingHorizontal: space * 1.5, paddingTop: space / 4 },
  add: { alignSelf: 'flex-start', marginTop: -space / 2, marginLeft: -space / 2 },
  durations: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space }
})
