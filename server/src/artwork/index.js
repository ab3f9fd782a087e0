// The address is relative to the server's own, so it survives a move to another host.
export async function findArtworkUrl(db, nameNormalized) {
  const found = await db.row('SELECT id FROM artwork WHERE name_normalized = $1', [nameNormalized])
  return found ? `/artwork/${found.id}` : null
}
