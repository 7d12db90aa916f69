import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { useThemeChoice } from '@/hooks/use-theme-choice';

const CHOICES = ['system', 'light', 'dark'] as const;

export function ThemeCard() {
  const { t } = useTranslation('profile');
  const { choice, setChoice } = useThemeChoice();
  const options = CHOICES.map((value) => ({ value, label: t(`theme.${value}`) }));
  return (
    <Card>
      <Choice label={t('appearance')} options={options} value={choice} onChange={setChoice} />
    </Card>
  );
}
