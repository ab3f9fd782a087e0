import { useStyles } from '../styles/index.js'
import { Button } from './Button.jsx'

// What a list leaves free at its end, so that its last row can scroll clear of the button.
export const FAB_CLEARANCE = 96

export function Fab({ icon, label, onPress }) {
  const styles = useStyles(makeStyles)
  return (
    <Button large icon={icon} onPress={onPress} style={styles.fab}>
      {label}
    </Button>
  )
}

const makeStyles = ({ radius, space }) => ({
  fab: {
    position: 'absolute',
    right: space * 2,
    bottom: space * 2,
    minHeight: space * 7,
    borderRadius: radius.large,
    boxShadow: '0 3px 8px rgba(0, 0, 0, 0.28)'
  }
})
