import type { GrowthTable } from '@pet-trade/core'
import type { PetsReply, QueuedEdit } from '@pet-trade/core/api/pets'
import { client, dataOf } from './client'

export const PETS_KEY = ['pets']
/** The server announces a new table as a change to the catalogue. */
export const GROWTH_TABLE_KEY = ['catalogue', 'growth-table']

export const fetchPets = (revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.get('/pets', { params: { revision } }))

export const sendPetEdits = (edits: QueuedEdit[], revision: string | undefined): Promise<PetsReply> =>
  dataOf(client.post('/pets/edits', { edits, revision }))

export const fetchGrowthTable = (): Promise<GrowthTable> => dataOf(client.get('/growth-table'))

export const saveGrowthTable = (change: Partial<GrowthTable>): Promise<GrowthTable> => dataOf(client.put('/growth-table', change))
