import type { GrowthTable } from '@pet-trade/core'
import type { PetsReply, QueuedEdit } from '@pet-trade/core/api/pets'
import { client, dataOf } from '@/lib/api/client'
import { keyOf } from '@/lib/api/queries'

export const GROWTH_TABLE_KEY = keyOf('catalogue', '/growth-table')

export const fetchPets = (revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.get('/pets', { params: { revision } }))

export const sendPetEdits = (edits: QueuedEdit[], revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.post('/pets/edits', { edits, revision }))

export const fetchGrowthTable = (): Promise<GrowthTable> => dataOf(client.get('/growth-table'))

export const saveGrowthTable = (change: Partial<GrowthTable>): Promise<GrowthTable> => dataOf(client.put('/growth-table', change))
