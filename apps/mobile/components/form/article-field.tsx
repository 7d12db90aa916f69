import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { FormText } from './fields';
import type { Bound } from './form-field';

// Small enough to stay whole above an open keyboard.
const SHARE_OF_WINDOW = 0.36;

/** Long text with the marks that `ArticleText` draws. A browser's field does not grow, so this one starts tall. */
export function ArticleField<Values extends FieldValues>(props: Bound<Values> & { label: string }) {
  const { t } = useTranslation('content');
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  return (
    <FormText
      {...props}
      multiline
      hint={t('editor.bodyHint')}
      style={{ minHeight: height, maxHeight: height }}
    />
  );
}
