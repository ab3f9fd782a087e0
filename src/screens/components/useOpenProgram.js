import { useNavigation } from '@react-navigation/native'
import { useDispatch } from 'react-redux'

import { showProgram } from '../../store/programs/index.js'

// A listed program is a whole record, so its screen need not wait for the server.
export function useOpenProgram() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  return program => {
    dispatch(showProgram(program))
    navigation.navigate('Program', { programId: program.id })
  }
}
