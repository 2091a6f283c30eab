import { SECOND_MS } from '@pet-trade/core'
import type { ErrorReply } from '@pet-trade/core/api/common'
import { SERVER_TIME_HEADER } from '@pet-trade/core/api/live'
import { create, isCancel, type AxiosError, type AxiosResponse } from 'axios'
import { useConnection } from '@/lib/connection'
import { openSignIn } from '@/lib/gates'
import { noteServerTime } from '@/lib/serverClock'
import { urlOf } from '@/lib/serverUrl'
import { expireSession, useToken } from '@/lib/session'
import { ApiError, unreachable } from './errors'

export const client = create({ baseURL: urlOf('/api'), timeout: 20 * SECOND_MS })

export const bearer = (token: string | null): string | undefined => (token ? `Bearer ${token}` : undefined)

/** The body of a reply: `dataOf(client.get<Me>('/me'))`. */
export const dataOf = async <Data>(request: Promise<AxiosResponse<Data>>): Promise<Data> => (await request).data

/** Only our server sends its time, so a proxy's error page or a Wi-Fi sign-in page counts as no answer. */
const noteAnswer = (response?: AxiosResponse): boolean => {
  const time = Number(response?.headers[SERVER_TIME_HEADER])
  if (time) noteServerTime(time)
  useConnection.setState({ isServerUnreachable: !time })
  return Boolean(time)
}

client.interceptors.request.use((request) => {
  request.headers.Authorization ??= bearer(useToken.getState().token)
  return request
})

client.interceptors.response.use(
  (response) => {
    if (!noteAnswer(response)) throw unreachable()
    return response
  },
  (error: AxiosError<ErrorReply>) => {
    if (isCancel(error as unknown)) throw error
    const { response, config } = error
    if (!noteAnswer(response) || !response) throw unreachable()
    const current = bearer(useToken.getState().token)
    if (response.status === 401 && current && config?.headers.Authorization === current) {
      void expireSession()
      openSignIn()
    }
    throw new ApiError(response.status, response.data.code, response.data.message)
  }
)
