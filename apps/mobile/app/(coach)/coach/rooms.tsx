import type { Room } from '@coaching/core/community/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoomOrder } from '@/components/community/room-order';
import { RoomSheet } from '@/components/community/room-sheet';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';

export default function RoomAdminRoute() {
  const { t } = useTranslation('community');
  const [editing, setEditing] = useState<{ room?: Room }>();
  return (
    <Screen
      back
      title={t('rooms')}
      scroll={false}
      footer={<Button icon="add" label={t('admin.add')} onPress={() => setEditing({})} />}
    >
      <RoomOrder onEdit={(room) => setEditing({ room })} />
      {editing && <RoomSheet {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
