// A problem has an English message for API clients, and a rule that the app words in the
// listener's language. Pass it as the second argument of zod's `refine`.
export const problem = (rule, message, values) => ({
  message,
  abort: true,
  params: { rule, ...values }
})

// The first problem of each field among zod's issues: { 'poll.options.0': { message, rule, … } }.
export function problemsByField(issues) {
  const problems = new Map()
  for (const { path, message, params } of issues) {
    const field = path.join('.') || 'body'
    if (!problems.has(field)) problems.set(field, { message, rule: 'invalid', ...params })
  }
  return Object.fromEntries(problems)
}
