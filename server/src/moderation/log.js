// `action` is one of remove, restore, dismiss, suspend, lift, cancel, correct, approve and reject.
// `authorId` puts it on that person's record.
export async function logAction(
  tx,
  { operatorId, action, targetType, targetId, authorId, postIds, reason }
) {
  await tx.query(
    `INSERT INTO moderation_actions
       (operator_id, action, target_type, target_id, author_id, post_ids, reason)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [operatorId, action, targetType, targetId, authorId, postIds, reason]
  )
}
