import { CLOSE_POLL_JOB, closePoll } from './write/polls.js'

export default async function timelineJobs(app) {
  app.jobs.define(CLOSE_POLL_JOB, ({ pollId }) => app.db.transaction(tx => closePoll(tx, pollId)))
}
