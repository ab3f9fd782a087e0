import { createContext } from 'react'

// The views of a form's fields that show an error right now, as a Set.
export const FaultsContext = createContext(new Set())
