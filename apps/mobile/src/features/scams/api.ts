import { MINUTE_MS, usernameKeyOf } from '@pet-trade/core'
import type { PlayerWarnings, ReportReceipt, ScammerResults, ScamReportForm, ScamReportPage } from '@pet-trade/core/api/scams'
import { client, dataOf } from '@/lib/api/client'
import { pagedQuery, serverQuery } from '@/lib/api/queries'
import { appendFile } from '@/lib/platform/appendFile'

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS

/** Always fetched anew: an old answer could miss a new listing. */
export const scammersQuery = (username: string) => ({
  ...serverQuery<ScammerResults>('scams', '/scammers', { username: usernameKeyOf(username) }),
  staleTime: 0,
})

export const playerWarningsQuery = (userId: string) => serverQuery<PlayerWarnings>('scams', `/players/${userId}/warnings`)

export const myReportsQuery = pagedQuery<ScamReportPage>('scams', '/reports')

export const sendScamReport = async (report: ScamReportForm, imageUris: string[]): Promise<ReportReceipt> => {
  const form = new FormData()
  form.append('gameUsername', report.gameUsername)
  form.append('description', report.description)
  for (const uri of imageUris) await appendFile(form, 'images', { uri, name: 'evidence.jpg', type: 'image/jpeg' })
  return dataOf(client.post<ReportReceipt>('/reports', form, { timeout: UPLOAD_TIMEOUT_MS }))
}
