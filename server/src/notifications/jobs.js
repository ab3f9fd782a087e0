import { digestEpisodes } from './digest.js'
import { tellFollowers } from './followers.js'
import { sweepNotifications } from './inbox.js'
import { pushDelivery } from './push.js'

export default async function notificationJobs(app) {
  const { db, jobs } = app
  jobs.define('digest_episodes', () => digestEpisodes(db))
  jobs.define('tell_followers', payload => tellFollowers(db, payload))
  jobs.define('push_notifications', ({ deliveryId }) => pushDelivery(app, deliveryId))
  jobs.define('sweep_notifications', () => sweepNotifications(db), { cron: '37 * * * *' })
}
