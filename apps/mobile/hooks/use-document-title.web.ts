import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

export function useDocumentTitle(title: string | undefined): void {
  const appName = useTranslation().t('appName');
  const focused = useIsFocused();
  useEffect(() => {
    if (focused) document.title = title ? `${title} · ${appName}` : appName;
  }, [focused, title, appName]);
}
