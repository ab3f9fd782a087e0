import { createDelivery } from './delivery/index.js'
import { buildServer } from './src/app.js'
import { checkDatabase, runEntry, serve } from './src/startup.js'

await runEntry(async settings => {
  const delivery = createDelivery(settings)
  await checkDatabase(settings)
  const app = await buildServer({ databaseUrl: settings.databaseUrl, ...delivery, settings })
  console.log(`Dialglow is listening at ${await serve(app, settings)}`)
})
