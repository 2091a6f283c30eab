/** `call('POST /trades', { as: player, body })`. A FormData body goes as multipart, and a Blob as it is. */
export const callerAt =
  (url) =>
  async (route, { as, body, headers } = {}) => {
    const [method, path] = route.split(' ')
    const isJson = body !== undefined && !(body instanceof FormData || body instanceof Blob)
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    })
    const isJsonReply = response.headers.get('content-type')?.includes('json')
    const reply = isJsonReply ? await response.json() : Buffer.from(await response.arrayBuffer())
    return { status: response.status, headers: response.headers, body: reply }
  }
