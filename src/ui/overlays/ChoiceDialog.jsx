import { RadioList } from '../RadioList.jsx'
import { Sheet } from './Sheet.jsx'

export function ChoiceDialog({ visible, title, options, value, onChange, onDismiss }) {
  const choose = chosen => {
    onChange(chosen)
    onDismiss()
  }
  return (
    <Sheet visible={visible} title={title} onDismiss={onDismiss}>
      <RadioList label={title} options={options} value={value} onChange={choose} />
    </Sheet>
  )
}
