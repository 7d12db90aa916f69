import { memberAdminApi } from '@coaching/core/membership/admin-contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { PagedList } from '@/components/data/paged-list';
import { MemberSummary } from '@/components/membership/admin/member-summary';
import { TimelineRow } from '@/components/membership/admin/timeline-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useResource } from '@/hooks/use-resource';

export default function MemberRoute() {
  const { t } = useTranslation('membership');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const file = useResource(memberAdminApi.file, { query: { email } });
  const timeline = useResource(memberAdminApi.timeline, { query: { email } });
  return (
    <Screen back scroll={false} title={t('admin.person')}>
      <Loaded resource={file}>
        {(loaded) => (
          <PagedList
            list={timeline}
            header={<MemberSummary email={email} file={loaded} />}
            row={(entry) => <TimelineRow entry={entry} />}
            empty={<Text tone="muted">{t('admin.noEvents')}</Text>}
          />
        )}
      </Loaded>
    </Screen>
  );
}
