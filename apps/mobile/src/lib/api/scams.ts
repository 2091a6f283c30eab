import { MINUTE_MS, usernameKeyOf, type ReportStatus } from '@pet-trade/core'
import type {
  Decision,
  PlayerWarnings,
  ReportReceipt,
  ScammerResults,
  ScamReportForm,
  ScamReportPage,
} from '@pet-trade/core/api/scams'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { appendFile } from '@/lib/platform/appendFile'
import { client, dataOf } from './client'
import { usePages, type Pages } from './pages'

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS

export const useScammers = (username: string): UseQueryResult<ScammerResults> => {
  const key = usernameKeyOf(username)
  return useQuery({
    queryKey: ['scams', 'search', key],
    queryFn: ({ signal }) => dataOf(client.get<ScammerResults>('/scammers', { params: { username: key }, signal })),
    // An old answer could miss a new listing.
    staleTime: 0,
  })
}

export const usePlayerWarnings = (userId: string, enabled: boolean): UseQueryResult<PlayerWarnings> =>
  useQuery({
    queryKey: ['scams', 'warnings', userId],
    queryFn: () => dataOf(client.get<PlayerWarnings>(`/players/${userId}/warnings`)),
    enabled,
  })

export const useMyReports = (): Pages<ScamReportPage> => usePages('scams', '/reports')

export const useReportQueue = (status: ReportStatus): Pages<ScamReportPage> =>
  usePages('moderation', '/moderation/reports', { status })

export const sendScamReport = async (report: ScamReportForm, imageUris: string[]): Promise<ReportReceipt> => {
  const form = new FormData()
  form.append('gameUsername', report.gameUsername)
  form.append('description', report.description)
  for (const uri of imageUris) await appendFile(form, 'images', { uri, name: 'evidence.jpg', type: 'image/jpeg' })
  return dataOf(client.post<ReportReceipt>('/reports', form, { timeout: UPLOAD_TIMEOUT_MS }))
}

export const decideReport = async (reportId: string, decision: Decision): Promise<void> =>
  void (await client.post(`/moderation/reports/${reportId}/decision`, decision))
