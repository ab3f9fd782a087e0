// A meetup's area is public, so it must not lead to a door. Only what is plainly an exact place is
// caught: numbers and words like "Street" are common in the names of real towns and districts.

const anyOf = (...patterns) => new RegExp(patterns.join('|'), 'u')
const { raw } = String

const KANJI_NUMBER = '[〇一二三四五六七八九十百千]+'
const NUMBER = raw`(?:\d+|${KANJI_NUMBER})`
const PLUS_CODE_DIGIT = '[2-9cfghjmpqrvwx]'
const HOUSE_NUMBER = raw`\d+[a-z]?`
const STREET = `(?:${`street st road rd avenue ave av boulevard blvd lane ln drive dr way place pl
  court ct close crescent terrace square sq gardens grove mews row parade walk quay yard circle plaza
  parkway pkwy broadway strand`
  .split(/\s+/)
  .join('|')})`
// Where the number comes last: Kastanienallee 12, Calle Mayor 5.
const STREET_ENDING = raw`stra(?:ß|ss)e|str\.?|straat|allee|gasse|platz|weg|laan|gracht`
const STREET_OPENING = '(?:calle|avenida|carrer|rua|via|viale|piazza)'
// As in 29 Palms, 100 Mile House, 7 Sisters and the 23 wards.
const COUNTED =
  'palms|miles?|km|oaks|islands|sisters|dials|kings|elms|points|corners|rivers|wards?|boroughs|towns'

const LINK = anyOf(
  raw`://|\bwww\.|\bgeo:|///`,
  raw`[a-z\d]\.(?:com|net|org|gl|app|co\.[a-z]{2})\b`,
  raw`[a-z\d]\.(?:[a-z]{2}|page|apple|link)/`,
  // Coordinates, a plus code, and three words that name a spot.
  raw`\d\.\d{3}|\d\.\d+, ?-?\d+\.\d|\d ?°|[北南]緯 ?\d+度 ?\d`,
  raw`\b${PLUS_CODE_DIGIT}{4,8}\+${PLUS_CODE_DIGIT}{2}`,
  raw`[a-z]{4}\.[a-z]{4,}\.[a-z]{4}`
)

const POSTCODE = anyOf(
  raw`〒|郵便番号|\d{3}[ -]\d{4}|\d{5}`,
  raw`\b[a-z]{1,2}\d[a-z\d]?[ -]?\d[a-z]{2}\b`,
  // Half a British postcode is a district beside a town's name, but no name by itself.
  raw`^[a-z]{1,2}\d[a-z\d]?$`,
  raw`\b[a-z]\d[a-z] ?\d[a-z]\d\b`,
  raw`(?:^|\b(?:nsw|vic|qld|sa|wa|tas|act|nt),? )\d{4}(?:,|$)`
)

const WESTERN_ADDRESS = anyOf(
  raw`(?:^|[,;:(@] ?|\b(?:at|no\.?) | - )${HOUSE_NUMBER},? (?!(?:${COUNTED})\b)[a-z\d]`,
  raw`\b${HOUSE_NUMBER},? (?:[\p{L}\d.'’-]+ ){0,4}${STREET}\b`,
  raw`\b(?:one|two|three|four|five|ten) \p{L}+ (?:street|avenue|square|plaza|way)\b`,
  raw`(?:\b(?:street|road|avenue|lane)|${STREET_ENDING}),? ${HOUSE_NUMBER}\b`,
  raw`\b${STREET_OPENING} (?:[\p{L}.'’-]+,? ){1,4}${HOUSE_NUMBER}\b`,
  raw`\b(?:flat|apt|apartment|suite|unit|room|floor|box)\.? ?\d|# ?\d|\d(?:st|nd|rd|th) floor`
)

// A chōme alone is a neighbourhood, as in 新宿三丁目. A block or lot after it is an address.
const JAPANESE_ADDRESS = anyOf(
  raw`\d-\d|${KANJI_NUMBER}(?:[-ーのノ]${KANJI_NUMBER}){2}`,
  raw`(?:丁目|ch[oō]me)[ ,-]*(?:\d|${KANJI_NUMBER}(?:番|[-ーの]|$))`,
  raw`${NUMBER} ?(?:番地|号室)|\d ?番(?![町丁街])|番${NUMBER}号|\d ?(?:階|f\b)`,
  raw`[市区町村] ?[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]+ ?\d+(?: |$)`,
  // Sapporo's grid and Kyoto's crossings.
  raw`[南北]${NUMBER}条? ?[東西]${NUMBER}|通.*(?:[上下]が?[るル]|[東西]入)`
)

const plainly = text =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/\s+/g, ' ')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/(\d) ?[-ーのノ] ?(?=\d)/g, '$1-')
    .trim()

// 'link', 'postcode' or 'address' if the text gives an exact place away, and otherwise null.
export function exactPlaceIn(text) {
  const area = plainly(text)
  if (LINK.test(area)) return 'link'
  if (POSTCODE.test(area)) return 'postcode'
  return WESTERN_ADDRESS.test(area) || JAPANESE_ADDRESS.test(area) ? 'address' : null
}
