export const REPORT_STATUSES = ['pending', 'confirmed', 'rejected'] as const
export type ReportStatus = (typeof REPORT_STATUSES)[number]

export const SCAM_STATUSES = ['suspected', 'confirmed'] as const
export type ScamStatus = (typeof SCAM_STATUSES)[number]

export const REPORTS_TO_SUSPECT = 3

/** The standing of a username, or null when it is not listed. */
export const scamStatusOf = (reports: { pending: number; confirmed: number }): ScamStatus | null => {
  if (reports.confirmed > 0) return 'confirmed'
  return reports.pending >= REPORTS_TO_SUSPECT ? 'suspected' : null
}
