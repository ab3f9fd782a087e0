import { looseKey } from '@dialglow/rules/names'
import { rawTimeZones } from '@vvo/tzdb'
import { once, partition } from 'es-toolkit'

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone

export const cityOf = timeZone => timeZone.split('/').at(-1).replaceAll('_', ' ')

export const countryOf = timeZone => rawTimeZones.find(({ name }) => name === timeZone)?.countryName

const places = once(() =>
  rawTimeZones.map(({ name, group, countryName, mainCities, abbreviation }) => ({
    name,
    keys: [name, countryName, abbreviation, ...group.map(cityOf), ...mainCities].map(looseKey)
  }))
)

// Zones by a city, a country or an abbreviation, those that start with the text first.
export function findTimeZones(text) {
  const wanted = looseKey(text)
  const found = places().filter(({ keys }) => keys.some(key => key.includes(wanted)))
  return partition(found, ({ keys }) => keys.some(key => key.startsWith(wanted)))
    .flat()
    .map(({ name }) => name)
}
