import { create } from 'zustand'

interface Connection {
  /** True only when the system says so. An unknown state counts as online. */
  isDeviceOffline: boolean
  /** The last request got no answer. */
  isServerUnreachable: boolean
}

export const useConnection = create<Connection>(() => ({ isDeviceOffline: false, isServerUnreachable: false }))

export const isOffline = (connection: Connection = useConnection.getState()): boolean =>
  connection.isDeviceOffline || connection.isServerUnreachable

export const useIsOffline = (): boolean => useConnection(isOffline)
