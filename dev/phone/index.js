import { createPhoneServices } from '../../platform/phone/services.js'
import { start } from '../../platform/phone/start.jsx'
import { createLocalPush } from '../push/app.js'

const services = createPhoneServices()

start({ ...services, push: createLocalPush({ base: services.push, api: services.api }) })
