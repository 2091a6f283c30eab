export const TOKEN_KEY = 'session'

export const readToken = async (): Promise<string | null> => localStorage.getItem(TOKEN_KEY)

export const writeToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(TOKEN_KEY, token) : localStorage.removeItem(TOKEN_KEY)
