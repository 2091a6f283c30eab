// Its types came with 1.6.0, which crashes Node 20 as it loads.
declare module 'fs-native-extensions' {
  export function tryLock(descriptor: number): boolean
  export function waitForLock(descriptor: number): Promise<void>
}
