export const HISTORY_RANGES = ['7d', '30d', '1y', 'all'] as const
export type HistoryRange = (typeof HISTORY_RANGES)[number]

export const HISTORY_RANGE_DAYS: Record<HistoryRange, number | null> = { '7d': 7, '30d': 30, '1y': 365, all: null }
