import type { MemberPreview } from '@coaching/core/imports/contract';
import {
  DATE_ORDERS,
  PERIODS,
  type MemberListOptions,
  type Question,
} from '@coaching/core/imports/members/options';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import type { SheetPreview } from '@/hooks/imports/use-sheet-preview';

/** What the file leaves open. An answered question stays, so that the answer can be changed. */
export function MemberQuestions({
  sheet: { reading, reread },
}: {
  sheet: SheetPreview<MemberPreview, MemberListOptions>;
}) {
  const { t } = useTranslation('imports');
  const isAsked = (question: Question) =>
    Boolean(reading?.options[question] ?? reading?.preview?.questions.includes(question));
  return (
    <>
      {isAsked('period') && (
        <Card>
          <Choice
            label={t('members.period.label')}
            options={PERIODS.map((value) => ({ value, label: t(`members.period.${value}`) }))}
            value={reading?.options.period}
            onChange={(period) => void reread({ period })}
          />
        </Card>
      )}
      {isAsked('dateOrder') && (
        <Card>
          <Choice
            label={t('members.dateOrder.label')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`members.dateOrder.${value}`) }))}
            value={reading?.options.dateOrder}
            onChange={(dateOrder) => void reread({ dateOrder })}
          />
        </Card>
      )}
    </>
  );
}
