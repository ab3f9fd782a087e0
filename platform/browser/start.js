import './page.css'

import { AppRegistry } from 'react-native'

import { App } from '../../src/App.jsx'
import { createStore } from '../../src/store/index.js'
import { returnFocusOnBack } from './returnFocus.js'

export function start(services) {
  const { store } = createStore(services)
  const root = document.getElementById('root')
  returnFocusOnBack(root)
  AppRegistry.registerComponent('Dialglow', () => App)
  AppRegistry.runApplication('Dialglow', {
    rootTag: root,
    initialProps: { services, store }
  })
}
