import { SERVER_TIME_HEADER } from '@pet-trade/core/api/live'
import { AxiosError } from 'axios'
import { client } from '@/lib/api/client'

export const refusal = (status, code, message) => ({ refusal: { status, data: { code, message } } })

/**
 * Answers the app's requests from a table such as `{ 'GET /pets': { pets: [] }, 'PUT /pets': ({ body }) => body }`.
 * A handler that throws is a network failure. Returns the list of requests, which grows as they are made.
 */
export const fakeApi = (handlers) => {
  const requests = []
  client.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data
    const request = { route, body, params: config.params, headers: config.headers }
    requests.push(request)

    const handler = route in handlers ? handlers[route] : refusal(404, 'not_found', `No answer for ${route}`)
    const answer = await Promise.resolve(request)
      .then(typeof handler === 'function' ? handler : () => handler)
      .catch(() => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)))
    const response = {
      config,
      headers: { [SERVER_TIME_HEADER]: String(Date.now()) },
      status: 200,
      data: answer,
      ...answer?.refusal,
    }
    if (!config.validateStatus(response.status))
      throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response)
    return response
  }
  return requests
}
