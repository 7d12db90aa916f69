import { lazy } from 'react';

// With its animation and gesture libraries the panel is too heavy for the first page.
const load = () => import('./sheet-panel');

export const SheetPanel = lazy(async () => ({ default: (await load()).SheetPanel }));

/** Fetches the panel ahead of need, so that a sheet opens at once and also after the connection is lost. */
export function preloadSheets(): void {
  load().catch(() => undefined);
}
