import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Loaded } from '@/components/data/loaded';
import { ExerciseGuide } from '@/components/exercises/exercise-guide';
import { FavouriteButton } from '@/components/exercises/favourite-button';
import { ExerciseRecord } from '@/components/history/exercise-record';
import { Screen } from '@/components/ui/screen';
import { useContentItem } from '@/hooks/content/use-content-item';

export default function ExerciseRoute() {
  const { t } = useTranslation('exercises');
  const resource = useContentItem(useLocalSearchParams<{ id: string }>().id);
  const { data } = resource;
  return (
    <Screen back title={data?.title ?? t('title')} action={data && <FavouriteButton exercise={data} />}>
      <Loaded resource={resource}>
        {(exercise) => (
          <ExerciseGuide exercise={exercise}>
            <ExerciseRecord contentId={exercise.id} />
          </ExerciseGuide>
        )}
      </Loaded>
    </Screen>
  );
}
