import { randomUUID } from 'node:crypto'

import { secondsAired } from '@dialglow/rules/clock'
import { EMOJI_KEYS } from '@dialglow/rules/posts'
import { range, sortBy } from 'es-toolkit'
import seedrandom from 'seedrandom'

import { LINES } from './lines.js'

const PEAK_SECONDS = 170
const MORNING_AFTER_MS = 6 * 60 * 60 * 1000
// Fewer posts than this make a quiet night, with no peaks and no poll.
const LIVELY = 60

const inTurn = (list, turn) => list[turn % list.length]

function script(lines, count, length, random) {
  const peaks = (count < LIVELY ? [] : lines.peaks).flatMap(({ minute, share, emoji, lines }) =>
    range(Math.round(count * share)).map(turn => ({
      moment: minute * 60 + Math.floor(random() * PEAK_SECONDS),
      text: inTurn(lines, turn),
      emoji,
      appeal: turn === 0 ? 0.9 : 0.1 + random() * 0.25
    }))
  )
  const between = count - peaks.length
  const chatter = range(between).map(turn => ({
    moment: Math.floor(((turn + random()) / between) * length),
    emoji: inTurn(EMOJI_KEYS, Math.floor(random() ** 2 * EMOJI_KEYS.length)),
    appeal: (0.2 + random()) * (0.3 + 0.24 * Math.sin(turn / 8)),
    text: inTurn(lines.chatter, turn),
    ...(turn % 11 === 4 && { text: inTurn(lines.replies, turn), isReply: true }),
    ...(turn % 41 === 19 && { text: inTurn(lines.later, turn), listenedLater: true })
  }))
  const poll =
    count < LIVELY ? [] : [{ ...lines.poll, moment: 37 * 60, emoji: 'clap', appeal: 0.3 }]
  return [...peaks, ...chatter, ...poll]
}

// What `people` have said so far in an episode that will draw about `count` posts, for `seedPosts`.
export function composeTalk(episode, { language, count, people }) {
  const random = seedrandom(`${episode.programName} ${episode.title}`)
  const some = share => people.filter(() => random() < share)
  const now = Date.now()
  const timeOf = ({ moment, listenedLater }) =>
    Date.parse(episode.startAt) + moment * 1000 + (listenedLater ? MORNING_AFTER_MS : 0)

  const said = script(LINES[language], count, episode.durationMinutes * 60, random)
    .filter(line => line.moment <= secondsAired(episode, now) && timeOf(line) < now)
    .map(line => ({ ...line, id: randomUUID() }))

  return sortBy(said, [timeOf]).map(({ emoji, appeal, isReply, options, ...line }, place, all) => {
    // The first of the people is a sample login, who gets the replies and is left a vote to cast.
    const author =
      people[all[place + 1]?.isReply ? 0 : 1 + Math.floor(random() * (people.length - 1))]
    const reactionsOf = (emojiKey, share) =>
      some(share).map(({ id }) => ({
        userId: id,
        emojiKey,
        createdAt: new Date(Math.min(now, timeOf(line) + random() * 45_000))
      }))
    return {
      ...line,
      authorId: author.id,
      createdAt: new Date(timeOf(line)),
      replyToId: isReply ? all[place - 1].id : null,
      reactions: EMOJI_KEYS.flatMap(key => reactionsOf(key, key === emoji ? appeal : appeal / 10)),
      options,
      votes:
        options &&
        people.slice(1).map(({ id }) => ({
          userId: id,
          optionIndex: Math.floor(random() ** 2 * options.length)
        }))
    }
  })
}
