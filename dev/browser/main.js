import { createBrowserServices } from '../../platform/browser/services.js'
import { start } from '../../platform/browser/start.js'
import { createLocalPush } from '../push/app.js'

const services = createBrowserServices()

start({ ...services, push: createLocalPush({ base: services.push, api: services.api }) })
