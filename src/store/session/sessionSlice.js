import { createSlice } from '@reduxjs/toolkit'

const initialState = { token: null, user: null, pendingCode: null, expired: false }

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    // Kept on the device, so that the code step survives a trip to the mail app.
    codeRequested(state, { payload }) {
      state.pendingCode = payload
    },
    codeAbandoned(state) {
      state.pendingCode = null
    },
    signedIn: (state, { payload: { token, user } }) => ({ ...initialState, token, user }),
    userUpdated(state, { payload: user }) {
      if (state.user && state.user.id === user.id) Object.assign(state.user, user)
    },
    signedOut: (state, { payload }) => ({ ...initialState, expired: payload?.expired ?? false })
  },
  selectors: {
    selectToken: state => state.token,
    selectUser: state => state.user,
    selectUserId: state => state.user?.id,
    selectView: state => state.user?.view ?? 0,
    selectOnboarded: state => Boolean(state.user?.handle && state.user.guidelinesAcceptedAt),
    selectPendingCode: state => state.pendingCode,
    selectSessionExpired: state => state.expired
  }
})

export const { codeRequested, codeAbandoned, signedIn, userUpdated, signedOut } =
  sessionSlice.actions

export const {
  selectToken,
  selectUser,
  selectUserId,
  selectView,
  selectOnboarded,
  selectPendingCode,
  selectSessionExpired
} = sessionSlice.selectors
