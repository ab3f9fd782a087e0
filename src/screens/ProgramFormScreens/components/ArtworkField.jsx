import { useController, useWatch } from 'react-hook-form'

import { ArtworkOffer } from '../../components/ArtworkOffer.jsx'

export function ArtworkField({ form: { control } }) {
  const name = useWatch({ control, name: 'name' })
  const { field } = useController({ control, name: 'useArtwork' })
  return <ArtworkOffer name={name} value={field.value} onChange={field.onChange} />
}
