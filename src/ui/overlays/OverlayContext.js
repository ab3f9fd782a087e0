import { createContext, useContext } from 'react'

// The calls never change, so a row that holds one is not redrawn when something opens.
export const OverlayCallsContext = createContext()
export const OverlayStateContext = createContext()

export const useOverlays = () => useContext(OverlayCallsContext)
export const useActionMenu = () => useOverlays().openMenu
export const useConfirm = () => useOverlays().confirm
export const useToast = () => useOverlays().toast

// An overlay covers the whole window, whatever the insets of the screen that opened it.
export const useWindowInsets = () => useContext(OverlayStateContext).insets
