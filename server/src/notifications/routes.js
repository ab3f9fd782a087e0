import {
  NOTIFICATION_KINDS,
  deviceInput,
  notificationSettingsInput,
  readMarksInput
} from '@dialglow/rules/notifications'
import { z } from 'zod'

import { listOf, noContent, pageQuery } from '../http/schemas.js'
import { registerDevice } from './devices.js'
import { listNotifications, markRead } from './inbox.js'
import { notificationSchema } from './read.js'
import { changeNotificationSettings, readNotificationSettings } from './settings.js'

const settingsSchema = z.record(z.enum(NOTIFICATION_KINDS), z.boolean())

// None of these reaches anyone else, so a suspended listener keeps them all.
const config = { access: 'reader' }

export default async function notificationRoutes(app) {
  const { db } = app

  app.get(
    '/notifications',
    {
      config,
      schema: {
        summary: 'List my notifications, newest first',
        querystring: pageQuery.extend({ unread: z.stringbool().optional() }),
        response: { 200: listOf(notificationSchema) }
      }
    },
    ({ user, query }) => listNotifications(db, user.id, query)
  )

  app.post(
    '/notifications/read',
    {
      config,
      schema: {
        summary: 'Mark some of my notifications as read, or all of them',
        body: readMarksInput,
        response: { 204: noContent }
      }
    },
    async ({ user, body }, reply) => {
      await markRead(db, user.id, body.ids)
      return reply.code(204).send()
    }
  )

  app.get(
    '/me/notification-settings',
    {
      config,
      schema: {
        summary: 'Read which kinds of notification I get',
        response: { 200: settingsSchema }
      }
    },
    ({ user }) => readNotificationSettings(db, user.id)
  )

  app.patch(
    '/me/notification-settings',
    {
      config,
      schema: {
        summary: 'Switch kinds of notification on or off',
        body: notificationSettingsInput,
        response: { 200: settingsSchema }
      }
    },
    async ({ user, body }) => {
      await changeNotificationSettings(db, user.id, body)
      return readNotificationSettings(db, user.id)
    }
  )

  app.put(
    '/me/device',
    {
      config,
      schema: {
        summary: 'Register this device for pushes until I sign out',
        body: deviceInput,
        response: { 204: noContent }
      }
    },
    async ({ user, body }, reply) => {
      await registerDevice(db, user, body)
      return reply.code(204).send()
    }
  )
}
