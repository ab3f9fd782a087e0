import { ERASE_USER, eraseUser } from './deleteAccount.js'

export default async function deletionJobs(app) {
  app.jobs.define(ERASE_USER, ({ userId }) => eraseUser(app.db, userId))
}
