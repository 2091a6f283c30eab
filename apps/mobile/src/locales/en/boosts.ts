export const boosts = {} as const
