import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CheckedForm } from '@/hooks/use-checked-form';
import { confirm } from '@/services/confirm';

type Props<Values extends FieldValues> = {
  form: CheckedForm<Values>;
  uploading?: boolean;
  onLeave?: () => void;
};

/** Asks before a screen with unsaved typing or an unfinished upload is left. Put it anywhere inside the form's screen. */
export function LeaveGuard<Values extends FieldValues>({ form, uploading = false, onLeave }: Props<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty || uploading, async ({ data }) => {
    const question = {
      title: t('unsaved.title'),
      text: t('unsaved.text'),
      confirmLabel: t('discard'),
      danger: true,
    };
    if (!form.isSaving() && !(await confirm(question))) return;
    onLeave?.();
    // Unless told, `dispatch` names this screen as the source, and an outer navigator then ignores the action.
    navigation.dispatch({ ...data.action, source: data.action.source });
  });
  return null;
}
