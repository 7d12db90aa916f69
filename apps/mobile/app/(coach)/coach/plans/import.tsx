import { PLAN_SHEET_LIMITS } from '@coaching/core/imports/limits';
import { useTranslation } from 'react-i18next';
import { PlanPreviewScreen } from '@/components/imports/plan-preview';
import { SheetStart } from '@/components/imports/sheet-start';
import { Button } from '@/components/ui/button';
import { useSheetPreview } from '@/hooks/imports/use-sheet-preview';
import { useAction } from '@/hooks/use-action';
import { previewPlan, shareTemplate } from '@/services/imports/sheets';

export default function PlanImportRoute() {
  const { t } = useTranslation('imports');
  const sheet = useSheetPreview(previewPlan);
  const template = useAction(shareTemplate);
  const { reading } = sheet;
  if (reading?.preview) return <PlanPreviewScreen id={reading.id} preview={reading.preview} sheet={sheet} />;
  return (
    <SheetStart
      title={t('plan.title')}
      pitch={t('plan.pitch')}
      points={[t('plan.byExercise'), t('plan.byDay')]}
      limits={PLAN_SHEET_LIMITS}
      sheet={sheet}
    >
      <Button
        variant="ghost"
        icon="download-outline"
        label={t('plan.template')}
        busy={template.busy}
        onPress={template.run}
      />
    </SheetStart>
  );
}
