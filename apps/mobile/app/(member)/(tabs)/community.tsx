import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationList } from '@/components/community/conversation-list';
import { RoomList } from '@/components/community/room-list';
import { RefusedBanner } from '@/components/data/refused-banner';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useUnreadConversations } from '@/hooks/community/use-unread-conversations';

export default function CommunityRoute() {
  const { t } = useTranslation(['community', 'common']);
  const [part, setPart] = useState('rooms');
  const unread = useUnreadConversations();
  const parts = [
    { value: 'rooms', label: t('rooms') },
    { value: 'messages', label: unread > 0 ? `${t('messages')} (${unread})` : t('messages') },
  ];
  return (
    <Screen title={t('common:tabs.community')} scroll={false}>
      <RefusedBanner />
      <Segments options={parts} value={part} onChange={setPart} />
      {part === 'rooms' ? <RoomList /> : <ConversationList />}
    </Screen>
  );
}
