import type { ReactNode } from 'react';
import { Placeholder } from '@/components/ui/placeholder';
import type { Resource } from '@/hooks/use-resource';
import { RefusalNotice } from './refusal-notice';

type Props<Data> = {
  resource: Pick<Resource<Data>, 'data' | 'error' | 'refresh'>;
  children: (data: Data) => ReactNode;
};

/** A resource's content, or its loading, locked, failed or offline state. */
export function Loaded<Data>({ resource: { data, error, refresh }, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  return error ? <RefusalNotice refusal={error} onRetry={() => void refresh()} /> : <Placeholder />;
}
