import { Card } from '../Card.jsx'
import { RadioList } from '../RadioList.jsx'
import { asField } from './asField.jsx'
import { FieldFrame } from './FieldFrame.jsx'

function RadioControl({ label, hint, error, options, value, onChange, style }) {
  return (
    <FieldFrame label={label} hint={hint} error={error} style={style}>
      <Card flush>
        <RadioList label={label} options={options} value={value} onChange={onChange} />
      </Card>
    </FieldFrame>
  )
}

export const RadioField = asField(RadioControl)
