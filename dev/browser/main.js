import icon from '../../assets/icon.svg'
import { createBrowserServices } from '../../platform/browser/services.js'
import { start } from '../../platform/browser/start.js'
import { createLocalPush } from '../push/app.js'

document.querySelector('link[rel=icon]').href = icon

const services = createBrowserServices()

start({ ...services, push: createLocalPush({ base: services.push, api: services.api }) })
