import './page.css'

import { AppRegistry } from 'react-native'

import { App } from '../../src/App.jsx'
import { createStore } from '../../src/store/index.js'

export function start(services) {
  const { store } = createStore(services)
  AppRegistry.registerComponent('Dialglow', () => App)
  AppRegistry.runApplication('Dialglow', {
    rootTag: document.getElementById('root'),
    initialProps: { services, store }
  })
}
