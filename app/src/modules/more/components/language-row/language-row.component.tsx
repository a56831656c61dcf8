import type { Language } from '@ttr/contract';
import { useState } from 'react';
import { Group, ChoiceRow, Row, Sheet } from '../../../../shared/ui';
import { useT } from '../../strings';

/** Each in itself, so that a rider can find theirs from the other. */
const NAMES = { ja: '日本語', en: 'English' };
const CHOICES = [null, 'ja', 'en'] as const;

interface Props {
  value: Language | null;
  onChange: (language: Language | null) => void;
}

export function LanguageRow({ value, onChange }: Props) {
  const t = useT();
  const [open, setOpen] = useState(false);
  const nameOf = (language: Language | null) =>
    language ? NAMES[language] : t('language.phone');

  return (
    <>
      <Row
        icon="language-outline"
        title={t('language')}
        value={nameOf(value)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('language')}>
        <Group>
          {CHOICES.map(choice => (
            <ChoiceRow
              key={String(choice)}
              title={nameOf(choice)}
              chosen={choice === value}
              onPress={() => {
                setOpen(false);
                onChange(choice);
              }}
            />
          ))}
        </Group>
      </Sheet>
    </>
  );
}
