import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { Choice } from '@/components/ui/choice';
import type { Option } from '@/components/ui/option-group';
import { Sheet } from '@/components/ui/sheet';

type Props<T> = {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange: (value: T | undefined) => void;
};

/** Shows its name until something is chosen, and then the choice. */
export function FilterMenu<T>({ label, options, value, onChange }: Props<T>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={`${label}: ${chosen?.label ?? t('all')}`}
        label={chosen?.label ?? label}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Choice<T | undefined>
          label={label}
          hideLabel
          options={[{ value: undefined, label: t('all') }, ...options]}
          value={value}
          onChange={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      </Sheet>
    </>
  );
}
