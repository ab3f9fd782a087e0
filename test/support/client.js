const METHODS = ['get', 'post', 'put', 'patch', 'delete']

// { get(path), post(path, body), put, patch, delete }, each giving { status, body, headers }.
export function clientFor(url, token) {
  async function request(method, path, body, headers) {
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers
      },
      body: JSON.stringify(body)
    })
    const text = await response.text()
    const isJson = response.headers.get('content-type')?.startsWith('application/json')
    return {
      status: response.status,
      body: isJson ? JSON.parse(text) : text || undefined,
      headers: Object.fromEntries(response.headers)
    }
  }
  return {
    request,
    ...Object.fromEntries(METHODS.map(method => [method, request.bind(null, method)]))
  }
}
