import { createContext, use } from 'react'

// The open episode, and what its rows can ask the screen to do. It changes seldom, because every
// row redraws when it does.
export const RoomContext = createContext(null)

export const useRoom = () => use(RoomContext)
