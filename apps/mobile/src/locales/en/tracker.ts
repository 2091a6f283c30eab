export const tracker = {} as const
