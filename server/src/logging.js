// Only these fields are logged. Others, such as a database error's detail, can hold an address.
const describeError = error => ({
  type: error.constructor.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
  cause: error.cause instanceof Error ? describeError(error.cause) : undefined
})

export const loggerOptions = level => ({
  level,
  serializers: {
    err: describeError,
    req: request => ({ method: request.method, route: request.routeOptions?.url })
  }
})
