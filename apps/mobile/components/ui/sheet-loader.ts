export { SheetPanel } from './sheet-panel';

/** A phone has all its code on board; only the browser has something to fetch. */
export function preloadSheets(): void {}
