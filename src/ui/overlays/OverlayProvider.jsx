import { without } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { OverlayCallsContext, OverlayStateContext } from './OverlayContext.js'
import { OverlayOutlet } from './OverlayOutlet.jsx'

// Holds the app's one menu, one question and one toast.
export function OverlayProvider({ children }) {
  const insets = useSafeAreaInsets()
  const [menu, setMenu] = useState(null)
  const [question, setQuestion] = useState(null)
  const [message, setMessage] = useState(null)
  const [sheets, setSheets] = useState([])

  const calls = useMemo(
    () => ({
      openMenu: options => setMenu({ ...options, onClosed: () => setMenu(null) }),
      closeMenu: () => setMenu(null),
      withdrawQuestion: () => setQuestion(null),
      confirm: options =>
        new Promise(resolve => {
          const onAnswer = answer => {
            setQuestion(null)
            resolve(answer)
          }
          setQuestion({ ...options, onAnswer })
        }),
      toast: (text, options) =>
        setMessage(shown => ({
          ...options,
          text,
          serial: (shown?.serial ?? 0) + 1,
          onDismiss: () => setMessage(null)
        })),
      coverWith: sheetId => {
        setSheets(open => [...open, sheetId])
        return () => setSheets(open => without(open, sheetId))
      }
    }),
    []
  )

  return (
    <OverlayCallsContext value={calls}>
      <OverlayStateContext value={{ menu, question, message, insets, topSheetId: sheets.at(-1) }}>
        {children}
        <OverlayOutlet />
      </OverlayStateContext>
    </OverlayCallsContext>
  )
}
