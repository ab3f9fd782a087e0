import NetInfo from '@react-native-community/netinfo'

export function createNetwork(baseUrl) {
  // Left alone, NetInfo would ask Google whether the internet can be reached.
  NetInfo.configure({
    reachabilityUrl: `${baseUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok
  })

  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false))
  }
}
