export const notificationsOf = async listener => (await listener.get('/notifications')).body.items

export const typesOf = async listener => (await notificationsOf(listener)).map(({ type }) => type)
