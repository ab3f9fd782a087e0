// Each gives hours, minutes and seconds.
const SPELLINGS = [
  /^()(\d+)()$/,
  /^()(\d+)[:.,' ]([0-5]?\d)$/,
  /^(\d+)[:.,' ]([0-5]?\d)[:.,' ]([0-5]?\d)$/,
  /^()(\d+)(?:m|min|分)([0-5]?\d)$/,
  /^(\d+)(?:h|時間)([0-5]?\d)()$/,
  /^(?=\d)(?:(\d+)(?:h|hrs?|hours?|時間))?(?:(\d+)(?:m|mins?|minutes?|分))?(?:(\d+)(?:s|secs?|seconds?|秒))?$/
]

// The second that a listener typed, or null. A bare number is minutes.
export function parseMoment(typed) {
  const text = typed
    .normalize('NFKC')
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1')
  const match = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean)
  return match ? match.slice(1).reduce((total, part) => total * 60 + Number(part ?? 0), 0) : null
}
