import { useController } from 'react-hook-form'

// Lets a control that takes `value`, `onChange` and `error` take `form` and `name` instead.
export function asField(Control) {
  function Bound({ form, name, onChange, error, ...props }) {
    const { field, fieldState } = useController({ control: form.control, name })
    const change = value => {
      field.onChange(value)
      onChange?.(value)
    }
    return (
      <Control
        ref={field.ref}
        value={field.value}
        onChange={change}
        error={fieldState.error?.message ?? error}
        {...props}
      />
    )
  }

  return function Field(props) {
    return props.form ? <Bound {...props} /> : <Control {...props} />
  }
}
