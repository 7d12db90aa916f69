import type { Endpoint, OutputOf } from '@coaching/core/http/endpoint';
import { useEffect, useState } from 'react';
import { useResource, type Resource, type ResourceArgs } from './use-resource';

/** For an editor: no data until the server was asked, since saving over an older copy would undo later changes. */
export function useFreshResource<E extends Endpoint>(
  declared: E,
  ...args: ResourceArgs<E>
): Resource<OutputOf<E>> {
  const resource = useResource(declared, ...args);
  const { refresh } = resource;
  const enabled = args[1]?.enabled !== false;
  const [freshFrom, setFreshFrom] = useState<unknown>();
  useEffect(() => {
    if (enabled) void refresh().then(() => setFreshFrom(() => refresh));
  }, [refresh, enabled]);
  return freshFrom === refresh ? resource : { ...resource, data: undefined };
}
