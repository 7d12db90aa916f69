import { communityApi } from '@coaching/core/community/contract';
import { useTranslation } from 'react-i18next';
import { PersonRow } from '@/components/community/person-row';
import { PagedList } from '@/components/data/paged-list';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';
import { unblock } from '@/services/community/actions';

export default function BlockedRoute() {
  const { t } = useTranslation('community');
  return (
    <Screen back title={t('blocked')} scroll={false}>
      <PagedList
        list={useResource(communityApi.blocks)}
        row={(person) => <PersonRow person={person} label={t('unblock')} act={unblock} />}
        empty={<Notice icon="ban-outline" title={t('noBlocked.title')} text={t('noBlocked.text')} />}
      />
    </Screen>
  );
}
