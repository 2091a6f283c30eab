import type { GrowthTable, PenRates, QueuedEdit } from '@pet-trade/core'
import type { PetsReply } from '@pet-trade/core/api/pets'
import { client, dataOf } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'

export const GROWTH_TABLE_KEY = keyOf('catalogue', '/growth-table')

export const fetchPets = (revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.get('/pets', { params: { revision } }))

export const sendPetEdits = (edits: QueuedEdit[], revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.post('/pets/edits', { edits, revision }))

export interface GrowthFigures {
  table: GrowthTable
  pen: PenRates
}

export const fetchFigures = async (): Promise<GrowthFigures> => {
  const [table, pen] = await Promise.all([client.get<GrowthTable>('/growth-table'), client.get<PenRates>('/pen-rates')])
  return { table: table.data, pen: pen.data }
}

export const saveFigures = async ({ table, pen }: { table: Partial<GrowthTable>; pen: PenRates }): Promise<GrowthFigures> => ({
  table: await dataOf(client.put('/growth-table', table)),
  pen: await dataOf(client.put('/pen-rates', pen)),
})
