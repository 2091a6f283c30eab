export const scams = {} as const
