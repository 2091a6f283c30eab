import type {
  Created,
  MyOffersPage,
  NewOffer,
  NewTrade,
  PostAllowance,
  SavedTradesPage,
  TradeDetail,
} from '@pet-trade/core/api/trades'
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query'
import { client, dataOf } from './client'
import { queryClient } from './queryClient'

/** The id may come from a damaged link. */
const tradePath = (tradeId: string): string => `/trades/${encodeURIComponent(tradeId)}`

export const tradeQuery = (tradeId: string) =>
  queryOptions({
    queryKey: ['trades', 'detail', tradeId],
    queryFn: () => dataOf(client.get<TradeDetail>(tradePath(tradeId))),
    staleTime: 0,
  })

export const postAllowanceQuery = (isPro: boolean) =>
  queryOptions({
    queryKey: ['trades', 'posts-left', isPro],
    queryFn: () => dataOf(client.get<PostAllowance>('/me/posts-left')),
    staleTime: 0,
  })

const pagedQuery = <Page extends { nextCursor: string | null }>(path: string) =>
  infiniteQueryOptions({
    queryKey: ['trades', path],
    queryFn: ({ pageParam: cursor }) => dataOf(client.get<Page>(path, { params: { cursor } })),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  })

export const myOffersQuery = pagedQuery<MyOffersPage>('/me/offers')
export const savedTradesQuery = pagedQuery<SavedTradesPage>('/me/saved-trades')

export const refreshTrades = (): Promise<void> => queryClient.invalidateQueries({ queryKey: ['trades'] })

const once = (key: string) => ({ headers: { 'Idempotency-Key': key } })

export const postTrade = (trade: NewTrade, key: string): Promise<Created> => dataOf(client.post('/trades', trade, once(key)))

export const makeOffer = (tradeId: string, offer: NewOffer, key: string): Promise<Created> =>
  dataOf(client.post(`${tradePath(tradeId)}/offers`, offer, once(key)))

export type OfferAnswer = 'accept' | 'decline' | 'withdraw'
export const answerOffer = (offerId: string, answer: OfferAnswer): Promise<unknown> => client.post(`/offers/${offerId}/${answer}`)

export type TradeEnding = 'complete' | 'close'
export const endTrade = (tradeId: string, ending: TradeEnding): Promise<unknown> => client.post(`${tradePath(tradeId)}/${ending}`)

export const rateTrade = (tradeId: string, stars: number): Promise<unknown> =>
  client.post(`${tradePath(tradeId)}/rating`, { stars })

export const setTradeSaved = (tradeId: string, isSaved: boolean): Promise<unknown> =>
  client.request({ method: isSaved ? 'PUT' : 'DELETE', url: `${tradePath(tradeId)}/saved` })
