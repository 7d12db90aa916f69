import type { ContentFilters } from '@coaching/core/content/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { Row, Stack } from '@/components/ui/stack';
import { FilterMenu } from './filter-menu';
import { EQUIPMENT_OPTIONS, LEVEL_OPTIONS, MUSCLE_OPTIONS } from './trait-options';

type Props = { filters: ContentFilters; onChange: (filters: ContentFilters) => void };

export function ExerciseFilters({ filters, onChange }: Props) {
  const { t } = useTranslation('exercises');
  const set = (change: ContentFilters) => onChange({ ...filters, ...change });
  const onlyFavourites = filters.only === 'favourites';
  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <SearchField
            label={t('search')}
            value={filters.q ?? ''}
            onChangeText={(q) => set({ q })}
            maxLength={120}
          />
        </Stack>
        <IconButton
          role="checkbox"
          aria-checked={onlyFavourites}
          label={t('filters.favourites')}
          icon={onlyFavourites ? 'heart' : 'heart-outline'}
          variant={onlyFavourites ? 'filled' : 'outline'}
          onPress={() => set({ only: onlyFavourites ? undefined : 'favourites' })}
        />
      </Row>
      <Row wrap>
        <FilterMenu
          label={t('filters.muscle')}
          options={MUSCLE_OPTIONS}
          value={filters.muscle}
          onChange={(muscle) => set({ muscle })}
        />
        <FilterMenu
          label={t('filters.equipment')}
          options={EQUIPMENT_OPTIONS}
          value={filters.equipment}
          onChange={(equipment) => set({ equipment })}
        />
        <FilterMenu
          label={t('filters.level')}
          options={LEVEL_OPTIONS}
          value={filters.level}
          onChange={(level) => set({ level })}
        />
      </Row>
    </Stack>
  );
}
