import { unstable_createElement as createElement } from 'react-native-web'

// The browser's own date and time inputs, which read and give the same strings as the app.
export function DateTimeField({ ref, mode, label, value, onChange, error, min, max, style }) {
  // A half-filled input sends no change event, and its value is empty. It is given as '', which
  // forms refuse, since null would pass for a field that was left out on purpose.
  function report({ target }) {
    const typed = target.value || (target.validity.badInput ? '' : null)
    if (typed !== value) onChange(typed)
  }

  return createElement('input', {
    ref,
    type: mode,
    'aria-label': label,
    'aria-invalid': Boolean(error),
    value: value ?? '',
    min,
    max,
    style,
    onChange: report,
    onKeyUp: report
  })
}
