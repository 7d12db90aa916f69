import { communityApi } from '@coaching/core/community/contract';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PersonProfile } from '@/components/community/person-profile';
import { Loaded } from '@/components/data/loaded';
import { Screen } from '@/components/ui/screen';
import { useResource } from '@/hooks/use-resource';

export default function PersonRoute() {
  const { t } = useTranslation('community');
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useResource(communityApi.profile, { params: { userId: id } });
  return (
    <Screen back title={t('profile')}>
      <Loaded resource={profile}>{(value) => <PersonProfile profile={value} />}</Loaded>
    </Screen>
  );
}
