import { Screen } from '@/components/ui/screen';
import type { Resource } from '@/hooks/use-resource';
import { Loaded } from './loaded';

type Props = { title: string; resource: Pick<Resource<unknown>, 'error' | 'refresh'> };

/** Stands in for an editor that draws its own `Screen`, until what it edits has arrived. */
export function UnloadedScreen({ title, resource }: Props) {
  return (
    <Screen back title={title}>
      <Loaded resource={resource}>{() => null}</Loaded>
    </Screen>
  );
}
