import { zipWith } from 'es-toolkit'

// The face is lit in both themes, so the busiest bucket is always the darkest.
export const DIAL = {
  faceTop: '#FFF0CE',
  faceBottom: '#FFE4AB',
  nightFaceTop: '#F1DAA9',
  nightFaceBottom: '#EACA88',
  rim: '#EFCB86',
  glow: 'rgba(255, 180, 84, 0.22)',
  ink: '#5A3A0B',
  outline: '#B98A36'
}

const HEAT = [
  [0xfb, 0xd8, 0x96],
  [0xde, 0x7f, 0x12],
  [0x4a, 0x1d, 0x00]
]

export function heatColor(intensity) {
  const leg = intensity <= 0.5 ? 0 : 1
  const along = intensity * 2 - leg
  const channels = zipWith(HEAT[leg], HEAT[leg + 1], (from, to) =>
    Math.round(from + (to - from) * along)
  )
  return `rgb(${channels.join(', ')})`
}
