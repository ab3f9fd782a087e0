// What can happen in the model test. Each move is made on the real server, then on the model.
// One that makes no sense as things stand gives false.
import assert from 'node:assert/strict'

import { EMOJI_KEYS } from '@dialglow/rules/posts'

import { selectPost, toggleReaction, vote } from '../../src/store/timeline/index.js'
import { untilItPasses } from '../support/eventually.js'
import { decide, itemsOf, ok, report } from './scenes.js'

const isRefused = async request => assert.equal((await request).status, 404)

// A listener's own reactions and votes reach their timeline only through their own device.
async function tap({ device }, episodeId, thunk, input) {
  await untilItPasses(() =>
    assert.equal(device.select(selectPost, episodeId, input.postId)?.status, 'visible')
  )
  assert.deepEqual(await device.dispatch(thunk({ episodeId, ...input })), {})
}

async function write({ model, episode, user }, { parent, poll }) {
  const text = `Post ${model.posts.length}`
  const sent = user.post(`/episodes/${episode.id}/posts`, { text, poll, replyToId: parent?.id })
  if (parent && !model.canSee(user.id, parent)) return isRefused(sent)
  const post = await ok(sent)
  model.post({ id: post.id, pollId: post.poll?.id, author: user.id, text, parent })
}

async function fileReport({ model, user, cases }, targetType, target, covers) {
  cases.set(target.id, { ...(await report(user, targetType, target)), covers })
  model.report(user.id, target.id)
}

async function closeCase({ operator, cases, pick }, decision) {
  const chosen = pick([...cases.values()])
  if (chosen) await ok(decide(operator, chosen, decision))
  return cases.delete(chosen?.targetId) && chosen
}

export const MOVES = {
  post: scene => write(scene, {}),
  ask: scene => write(scene, { poll: { options: ['Yes', 'No'], duration: 'open' } }),
  reply: scene => write(scene, { parent: scene.pick(scene.model.posts) }),

  async react({ model, episode, user, pick }) {
    const [post, emojiKey] = [pick(model.posts), pick(EMOJI_KEYS.slice(0, 2))]
    if (!post) return false
    if (!model.canSee(user.id, post)) {
      return isRefused(user.put(`/posts/${post.id}/reactions/${emojiKey}`))
    }
    await tap(user, episode.id, toggleReaction, { postId: post.id, emojiKey })
    model.toggle(user.id, post, emojiKey)
  },

  async vote({ model, episode, user, pick }) {
    const post = pick(model.posts.filter(({ pollId, votes }) => pollId && !votes.has(user.id)))
    const optionIndex = pick([0, 1])
    if (!post) return false
    if (!model.canSee(user.id, post)) {
      return isRefused(user.post(`/polls/${post.pollId}/vote`, { optionIndex }))
    }
    await tap(user, episode.id, vote, { postId: post.id, optionIndex })
    post.votes.set(user.id, optionIndex)
  },

  async deletePost({ model, user, pick }) {
    const post = pick(model.posts.filter(one => one.author === user.id && one.status !== 'deleted'))
    if (!post) return false
    await ok(user.delete(`/posts/${post.id}`))
    post.status = 'deleted'
  },

  async block({ model, user, other }) {
    await ok(user.put(`/me/blocks/${other.id}`))
    model.block(user.id, other.id)
  },

  async unblock({ model, users, pick }) {
    const [blockerId, blockedId] = pick([...model.blocks])?.split(' ') ?? []
    if (!blockerId) return false
    await ok(users.find(({ id }) => id === blockerId).delete(`/me/blocks/${blockedId}`))
    model.unblock(blockerId, blockedId)
  },

  reportPost(scene) {
    const { model, user, pick } = scene
    const post = pick(model.posts.filter(one => one.author !== user.id && one.status !== 'deleted'))
    return post ? fileReport(scene, 'post', post, one => one === post) : false
  },

  reportUser: scene => fileReport(scene, 'user', scene.other, one => one.author === scene.other.id),

  dismiss: scene => closeCase(scene, 'dismiss'),

  async remove(scene) {
    const { model, operator, removals } = scene
    const closed = await closeCase(scene, 'remove')
    const posts = closed ? model.move('visible', 'removed', model.posts.filter(closed.covers)) : []
    if (posts.length === 0) return false
    const log = await itemsOf(operator.get('/moderation/log'))
    removals.add({ id: log.find(({ targetId }) => targetId === closed.targetId).id, posts })
  },

  async restore({ model, operator, removals, pick }) {
    const removal = pick([...removals])
    if (!removals.delete(removal)) return false
    await ok(operator.post(`/moderation/log/${removal.id}/restore`))
    model.move('removed', 'visible', removal.posts)
  },

  async leave({ model, user, users, arrive }) {
    await ok(user.delete('/me'))
    model.leave(user.id)
    users[users.indexOf(user)] = await arrive()
  }
}
