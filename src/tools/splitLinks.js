import { find } from 'linkifyjs'

// Japanese has no spaces, so an address ends at the first character that isn't plain ASCII.
// That also keeps look-alike letters and direction marks out of what a link shows.
const CANDIDATE = /https?:\/\/[!-~]+/gi
// `https://trusted.example@other.example` opens the other site.
const HIDES_ITS_HOST = /^https?:\/\/[^/?#]*@/i

// Cuts text into pieces. Those that are `http` or `https` addresses have `isLink`.
export function splitLinks(text) {
  const pieces = []
  let taken = 0
  for (const { 0: candidate, index } of text.matchAll(CANDIDATE)) {
    const [link] = find(candidate, 'url')
    if (link?.start !== 0 || HIDES_ITS_HOST.test(link.value)) continue
    pieces.push({ text: text.slice(taken, index) }, { text: link.value, isLink: true })
    taken = index + link.end
  }
  return [...pieces, { text: text.slice(taken) }].filter(piece => piece.text)
}
