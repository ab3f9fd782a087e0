import { noop } from 'es-toolkit'

import { api } from '../api/index.js'
import { codeRequested, signedIn, userUpdated } from '../session/index.js'

// A refusal is left to the caller, who shows it.
const thenDispatch =
  makeAction =>
  (input, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(({ data }) => dispatch(makeAction(data, input)), noop)

const changeOfUser = (build, method, path) =>
  build.mutation({
    query: body => ({ method, path, body }),
    onQueryStarted: thenDispatch(userUpdated)
  })

export const {
  useAcceptGuidelinesMutation,
  useGetServerOptionsQuery,
  useRequestCodeMutation,
  useSetHandleMutation,
  useSignInMutation
} = api.injectEndpoints({
  endpoints: build => ({
    getServerOptions: build.query({
      query: () => ({ path: '/auth/options' }),
      extraOptions: { keepOnDevice: true }
    }),
    requestCode: build.mutation({
      query: body => ({ method: 'POST', path: '/auth/code', body }),
      onQueryStarted: thenDispatch(({ challengeId }, request) =>
        codeRequested({ challengeId, request, sentAt: Date.now() })
      )
    }),
    signIn: build.mutation({
      query: body => ({ method: 'POST', path: '/auth/session', body }),
      onQueryStarted: thenDispatch(signedIn)
    }),
    acceptGuidelines: changeOfUser(build, 'POST', '/me/guidelines'),
    setHandle: changeOfUser(build, 'PUT', '/me/handle')
  })
})
