// PostgreSQL plans for the average episode, post or listener, and the ones that matter here are
// thousands of times larger. These two keep it to a plan that holds for any size.

// Hides the limit. Expecting less than a page, the planner would sort everything instead of walking
// an index.
export const limitTo = count => `LIMIT (SELECT ${count}::integer)`

// Runs `select` once for each row before it in FROM. The offset stops it becoming a plain join.
export const lookUp = select => `LATERAL (${select} OFFSET 0)`
