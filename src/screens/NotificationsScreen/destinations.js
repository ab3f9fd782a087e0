import { linksOf } from '@dialglow/rules/notifications'

// The screen that a notification's links lead to, as the arguments of `navigate`.
export function destinationOf({ type, programId, episodeId, postId, meetupId }) {
  if (episodeId) return ['Episode', { episodeId, ...(postId && { postId }) }]
  if (meetupId) return ['Meetup', { meetupId }]
  if (programId) return [type === 'meetup_cancelled' ? 'Meetups' : 'Program', { programId }]
  return [type === 'request_rejected' ? 'MyRequests' : 'Notifications']
}

export function isAbout(notification, route) {
  const [name, { postId, ...ids } = {}] = destinationOf(linksOf(notification))
  return route?.name === name && Object.keys(ids).every(key => route.params[key] === ids[key])
}

// A visit to a room may well miss the one post that a reply or reaction is about.
export const isSettledByVisit = (notification, route) =>
  !['reply', 'reaction', 'report_reviewed'].includes(notification.type) &&
  isAbout(notification, route)
