// Every record has a number, and its id and all that is random about it follow from that number. So
// tables can be filled side by side, and a benchmark can name a record without looking it up.
import { createHash } from 'node:crypto'

export const FULL_SIZE = {
  users: 100_000,
  programs: 20_000,
  episodes: 100_000,
  posts: 1_000_000,
  follows: 250_000,
  blocks: 20_000,
  meetups: 20_000,
  requests: 10_000,
  reportedPosts: 20_000,
  // Program, episode, request and reported post number 1 are each far the largest of their kind.
  topFollowers: 50_000,
  topEpisodes: 1000,
  topPosts: 50_000,
  topReactions: 5000,
  topVotes: 5000,
  topReports: 5000
}

// At full size the first has some 10,000 posts and 50,000 reactions. The last only follows.
export const [PROLIFIC, OPERATOR, FOLLOWER] = [1, 2, 3]
export const BLOCKS_OF_A_VIEWER = 500

// Ids are scattered over an index as random ones are, at a fraction of the cost of hashing each.
const SCATTER = 2_654_435_761
const hex = number => (number >>> 0).toString(16).padStart(8, '0')

export function idOf(kind, number) {
  const ofKind = createHash('md5').update(kind).digest('hex').slice(0, 16)
  const digits = hex(Math.imul(number, SCATTER)) + hex(number) + ofKind
  return digits.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}

// `pick` favours low numbers as its skew rises above 1. Every tenth user is quarrelsome: only they
// are blocked, reported or suspended, so any two of the others can see each other.
export const START_PLAN = `
  CREATE SCHEMA plan;
  CREATE FUNCTION plan.id(kind text, number bigint) RETURNS uuid
    IMMUTABLE RETURN (
      encode(int8send(number * ${SCATTER} << 32 | number), 'hex') || left(md5(kind), 16))::uuid;
  CREATE FUNCTION plan.roll(number bigint, topic text) RETURNS float8
    IMMUTABLE RETURN (hashint8extended(number, hashtext(topic)) & 4294967295) / 4294967296::float8;
  CREATE FUNCTION plan.pick(count integer, number bigint, topic text, skew float8 = 1) RETURNS integer
    IMMUTABLE RETURN 1 + floor(count * plan.roll(number, topic) ^ skew);`

// The `turn`th of a run of different users, none of them one of the three above.
export const inCrowd = ({ users }, number, turn) =>
  `${FOLLOWER} + 1 + (plan.pick(${users}, ${number}, 'crowd') + ${turn}) % ${users - FOLLOWER}`
