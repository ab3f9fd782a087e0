export const BUCKET_SECONDS = 5 * 60
const BUCKET_MS = BUCKET_SECONDS * 1000

// Times may be dates, ISO strings or milliseconds. What comes before the start has a negative index.
export const bucketIndex = (time, startAt) =>
  Math.floor((new Date(time) - new Date(startAt)) / BUCKET_MS)

export const bucketStart = (index, startAt) =>
  new Date(new Date(startAt).getTime() + index * BUCKET_MS).toISOString()

// The buckets that hold any reaction, in order, each with its share of the busiest one's count.
export function withIntensity(buckets) {
  const busiest = buckets.reduce((most, { count }) => Math.max(most, count), 0)
  return buckets
    .filter(({ count }) => count > 0)
    .map(bucket => ({ ...bucket, intensity: bucket.count / busiest }))
    .sort((a, b) => a.index - b.index)
}
