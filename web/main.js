import './withoutEval.js'

import { createBrowserServices } from '../platform/browser/services.js'
import { start } from '../platform/browser/start.js'

start(createBrowserServices())
