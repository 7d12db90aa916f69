import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { i18n } from '@/locales/i18n';

export function useDocumentTitle(title: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      document.title = [title, i18n.t('common:appName')].filter(Boolean).join(' · ');
    }, [title]),
  );
}
