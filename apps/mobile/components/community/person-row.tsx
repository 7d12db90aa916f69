import type { Person } from '@coaching/core/community/message';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row, Stack } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';

type Props = { person: Person; label: string; act: (userId: string) => Promise<unknown> };

/** A person with the one thing that a list offers to do about her. */
export function PersonRow({ person: { id, displayName, avatarUrl }, label, act }: Props) {
  const { run, busy } = useAction(() => act(id));
  return (
    <Card label={displayName}>
      <Row>
        <Avatar name={displayName} url={avatarUrl} />
        <Stack grow>
          <Text variant="cardTitle">{displayName}</Text>
        </Stack>
        <Button size="sm" variant="ghost" label={label} busy={busy} onPress={run} />
      </Row>
    </Card>
  );
}
