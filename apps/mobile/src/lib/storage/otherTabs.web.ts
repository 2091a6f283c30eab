export const watchOtherTabs = (onWrite: (key: string, value: string | null) => void): void =>
  addEventListener('storage', ({ key }) => key !== null && onWrite(key, localStorage.getItem(key)))
