import type { Endpoint } from '@coaching/core/http/endpoint';

interface Shown {
  resource: { path: string; refresh(): Promise<void> };
  isFocused(): boolean;
}

const shown = new Set<Shown>();

/** Marks a resource as being on a screen. Gives the way to take it off. */
export function show(entry: Shown): () => void {
  shown.add(entry);
  return () => void shown.delete(entry);
}

/** Fetches anew what the front screen shows or, given endpoints, whatever any open screen shows of those. */
export async function refreshShown(endpoints?: Pick<Endpoint, 'path'>[]): Promise<void> {
  const due = [...shown].filter(({ resource, isFocused }) =>
    endpoints ? endpoints.some(({ path }) => path === resource.path) : isFocused(),
  );
  await Promise.all([...new Set(due.map(({ resource }) => resource))].map((resource) => resource.refresh()));
}
