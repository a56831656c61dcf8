import { ticketSchema, walkPaceSchema } from '@ttr/contract';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  Button,
  Group,
  SectionHeader,
  Segmented,
  Sheet,
  SwitchRow,
} from '../../../../shared/ui';
import type { SearchOptions } from '../../rules/search';
import {
  optionsChanged,
  selectOptions,
} from '../../store/search-options.slice';
import { useWords } from '../../wording/words';

export function OptionsSheet({ onClose }: { onClose: () => void }) {
  const { t, common } = useWords();
  const dispatch = useDispatch();
  const options = useSelector(selectOptions);
  const change = (changes: Partial<SearchOptions>) =>
    dispatch(optionsChanged(changes));

  return (
    <Sheet open title={t('options')} onClose={onClose}>
      <View>
        <SectionHeader title={t('walkPace')} />
        <Segmented
          label={t('walkPace')}
          options={walkPaceSchema.options.map(value => ({
            value,
            label: t(`walkPace.${value}`),
          }))}
          value={options.walkPace}
          onChange={walkPace => change({ walkPace })}
        />
        <SectionHeader title={t('ticket')} />
        <Segmented
          label={t('ticket')}
          options={ticketSchema.options.map(value => ({
            value,
            label: t(`ticket.${value}`),
          }))}
          value={options.ticket}
          onChange={ticket => change({ ticket })}
        />
      </View>
      <Group>
        {(['avoidHighSpeed', 'avoidPaidExpress'] as const).map(option => (
          <SwitchRow
            key={option}
            title={t(option)}
            value={options[option]}
            onChange={value => change({ [option]: value })}
          />
        ))}
      </Group>
      <Button label={common('done')} onPress={onClose} />
    </Sheet>
  );
}
