import { createContext, useContext } from 'react'

// What an entry point hands in: the server's clients, and the parts that differ by platform.
export const ServicesContext = createContext()

export const useServices = () => useContext(ServicesContext)
