import { z } from 'zod'

const KEPT_FOR_EACH_DEVICE = 20

const messageSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.record(z.string(), z.string())
})

// Stands in for a push vendor: it keeps what is sent until the device's stand-in collects it.
export function createPushStandIn() {
  const waiting = new Map()

  const push = {
    async send({ pushToken, title, body, data }) {
      const messages = [...(waiting.get(pushToken) ?? []), { title, body, data }]
      waiting.set(pushToken, messages.slice(-KEPT_FOR_EACH_DEVICE))
    }
  }

  async function routes(app) {
    app.get(
      '/dev/push/:pushToken',
      {
        config: { access: 'guest' },
        schema: { hide: true, response: { 200: z.array(messageSchema) } }
      },
      async ({ params: { pushToken } }) => {
        const messages = waiting.get(pushToken) ?? []
        waiting.delete(pushToken)
        return messages
      }
    )
  }

  return { push, routes }
}
