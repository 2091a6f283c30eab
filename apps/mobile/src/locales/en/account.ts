export const account = { ad: { mark: 'Ad', text: 'Boost trades and track your pets' } } as const
