import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import type { CheckedForm } from '@/hooks/use-checked-form';
import { keptEdits, useKeptEdits } from '@/hooks/use-kept-edits';
import { LeaveGuard } from './leave-guard';

type Props<Values extends FieldValues> = {
  form: CheckedForm<Values>;
  keptAs: string;
  fields: readonly (keyof Values & string)[];
  uploading?: boolean;
};

/** For the top of an editor: asks before it is left, and brings back what a reload or a kill interrupted. */
export function UnsavedWork<Values extends FieldValues>({ form, keptAs, fields, uploading }: Props<Values>) {
  const { t } = useTranslation();
  const restored = useKeptEdits(form, keptAs, fields);
  const { isDirty } = useFormState({ control: form.control });
  return (
    <>
      <LeaveGuard form={form} uploading={uploading} onLeave={() => void keptEdits(keptAs).clear()} />
      {restored && isDirty && (
        <Banner tone={restored === 'overtaken' ? 'warning' : 'info'} text={t(`unsaved.${restored}`)} />
      )}
    </>
  );
}
