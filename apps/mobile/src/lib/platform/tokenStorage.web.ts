const KEY = 'session'

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY)

export const writeToken = async (token: string | null): Promise<void> =>
  token ? localStorage.setItem(KEY, token) : localStorage.removeItem(KEY)
