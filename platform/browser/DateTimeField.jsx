import { unstable_createElement as createElement } from 'react-native-web'

// The browser's own date and time inputs, which read and give the same strings as the app.
export const DateTimeField = ({ ref, mode, label, value, onChange, error, min, max, style }) =>
  createElement('input', {
    ref,
    type: mode,
    'aria-label': label,
    'aria-invalid': Boolean(error),
    value: value ?? '',
    min,
    max,
    style,
    onChange: event => onChange(event.target.value || null)
  })
