import type {
  Created,
  MyOffersPage,
  NewOffer,
  NewTrade,
  PostAllowance,
  SavedTradesPage,
  TradeDetail,
} from '@pet-trade/core/api/trades'
import { queryOptions } from '@tanstack/react-query'
import { client, dataOf } from '@/lib/api/client'
import { keyOf, pagedQuery, serverQuery } from '@/lib/api/queries'
import { sendOnce } from '@/lib/api/sendOnce'

/** The id may come from a damaged link. */
const tradePath = (tradeId: string): string => `/trades/${encodeURIComponent(tradeId)}`

export const tradeQuery = (tradeId: string) => ({ ...serverQuery<TradeDetail>('trades', tradePath(tradeId)), staleTime: 0 })

export const postAllowanceQuery = (isPro: boolean) =>
  queryOptions({
    queryKey: keyOf('trades', '/me/posts-left', { isPro }),
    queryFn: () => dataOf(client.get<PostAllowance>('/me/posts-left')),
    staleTime: 0,
  })

export const myOffersQuery = pagedQuery<MyOffersPage>('trades', '/me/offers')
export const savedTradesQuery = pagedQuery<SavedTradesPage>('trades', '/me/saved-trades')

export const postTrade = (trade: NewTrade): Promise<Created> => sendOnce('/trades', trade)

export const makeOffer = (tradeId: string, offer: NewOffer): Promise<Created> => sendOnce(`${tradePath(tradeId)}/offers`, offer)

export type OfferAnswer = 'accept' | 'decline' | 'withdraw' | 'call-off'
export const answerOffer = (offerId: string, answer: OfferAnswer): Promise<unknown> => client.post(`/offers/${offerId}/${answer}`)

export type TradeEnding = 'complete' | 'close'
export const endTrade = (tradeId: string, ending: TradeEnding): Promise<unknown> => client.post(`${tradePath(tradeId)}/${ending}`)

export const rateTrade = (tradeId: string, stars: number): Promise<unknown> =>
  client.post(`${tradePath(tradeId)}/rating`, { stars })

export const setTradeSaved = (tradeId: string, isSaved: boolean): Promise<unknown> =>
  client.request({ method: isSaved ? 'PUT' : 'DELETE', url: `${tradePath(tradeId)}/saved` })
