import { cautionsFor } from '@coaching/core/calculator/cautions';
import { calculate } from '@coaching/core/calculator/energy';
import type { CalculatorInputs } from '@coaching/core/calculator/inputs';
import { formatAmount } from '@coaching/core/text/numbers';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';

export function Cautions({ inputs }: { inputs: CalculatorInputs }) {
  const { t } = useTranslation('calculator');
  const { targetKcal, tdee } = calculate(inputs);
  const amounts = { target: formatAmount(targetKcal, 'kcal'), tdee: formatAmount(tdee, 'kcal') };
  return cautionsFor(inputs).map((caution) => (
    <Banner
      key={caution}
      tone={caution.startsWith('floor') ? 'info' : 'warning'}
      text={t(`cautions.${caution}`, amounts)}
    />
  ));
}
