// The package is pinned: later releases bring their own types, but crash on Node 20.
declare module 'fs-native-extensions' {
  export function tryLock(fd: number): boolean;
}
