import { createPhoneServices } from './platform/phone/services.js'
import { start } from './platform/phone/start.jsx'

start(createPhoneServices())
