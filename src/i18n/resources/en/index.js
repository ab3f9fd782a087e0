import account from './account.json'
import general from './general.json'
import guidelines from './guidelines.json'
import meetups from './meetups.json'
import moderation from './moderation.json'
import notifications from './notifications.json'
import programs from './programs.json'
import requests from './requests.json'
import safety from './safety.json'
import timeline from './timeline.json'

export const en = [
  general,
  account,
  guidelines,
  meetups,
  moderation,
  notifications,
  programs,
  requests,
  safety,
  timeline
]
