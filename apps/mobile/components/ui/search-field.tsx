import { useTranslation } from 'react-i18next';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox, type InputProps } from './input-box';

type Props = InputProps & { value: string; onChangeText: (text: string) => void; label?: string };

export function SearchField({ label, placeholder, ...rest }: Props) {
  const { t } = useTranslation();
  const name = label ?? placeholder ?? t('search');
  return (
    <InputBox
      role="searchbox"
      aria-label={name}
      placeholder={placeholder ?? name}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
      leading={<Icon name="search" size={20} tone="muted" />}
      trailing={
        rest.value ? (
          <IconButton
            icon="close-circle"
            size={20}
            tone="muted"
            label={t('clearSearch')}
            onPress={() => rest.onChangeText('')}
          />
        ) : null
      }
    />
  );
}
