export const catalogueAdmin = {} as const
