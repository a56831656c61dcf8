import { zodResolver } from '@hookform/resolvers/zod';
import { modeSchema } from '@ttr/contract';
import { useCallback, useEffect } from 'react';
import { useForm, useWatch, type UseFormSetValue } from 'react-hook-form';
import { useOnline } from '../../../../core/backend';
import { now } from '../../../../core/clock';
import { useMeta } from '../../../../shared/directory';
import { useFormat } from '../../../../shared/format';
import { updateParams, useScreenParams } from '../../../../shared/navigation';
import { useStation } from '../../../station';
import { useStartSearch } from '../../hooks/use-start-search.hook';
import { toPlace, type Search, type Trip } from '../../rules/search';
import {
  searchFormSchema,
  type FormFault,
  type SearchFields,
} from '../../rules/search-form';
import { useT } from '../../strings';

const BLANK: SearchFields = {
  from: null,
  to: null,
  via: null,
  modes: modeSchema.options,
  timeMode: 'depart',
  when: null,
};

/** Fills in a station that another screen sent the rider here with, once. */
function useGivenStation(
  end: 'from' | 'to',
  setValue: UseFormSetValue<SearchFields>,
) {
  const param = `${end}Id` as const;
  const station = useStation(useScreenParams('RouteSearch')?.[param]);
  useEffect(() => {
    if (!station) return;
    setValue(end, toPlace(station), { shouldValidate: true });
    updateParams('RouteSearch', { [param]: undefined });
  }, [end, param, setValue, station]);
}

export function useRouteSearch() {
  const t = useT();
  const { zone } = useFormat();
  const online = useOnline();
  const meta = useMeta();
  const { start, startNow, locationStatus } = useStartSearch();
  const form = useForm<SearchFields, unknown, Search>({
    defaultValues: BLANK,
    resolver: zodResolver(searchFormSchema(now, zone)),
  });
  const fields = useWatch({ control: form.control }) as SearchFields;
  const { errors, isSubmitted } = form.formState;
  useGivenStation('from', form.setValue);
  useGivenStation('to', form.setValue);

  function change(changes: Partial<SearchFields>) {
    form.reset({ ...fields, ...changes }, { keepIsSubmitted: true });
    // The rules span fields, so a change to one can put another right.
    if (isSubmitted) void form.trigger();
  }

  const { reset } = form;
  const repeat = useCallback(
    ({ from, to, via, modes }: Trip) => {
      reset({ ...BLANK, from, to, modes, via: via ?? null });
      startNow({ from, to, via, modes });
    },
    [reset, startNow],
  );

  const hasNoTimetable = meta.data?.timetable === null;
  return {
    fields,
    change,
    faultOf: (field: keyof SearchFields) => {
      const fault = errors[field]?.message as FormFault | undefined;
      return fault && t(`fault.${fault}`);
    },
    submit: () => void form.handleSubmit(start)(),
    repeat,
    canSearch: online && !hasNoTimetable,
    online,
    hasNoTimetable,
    locationStatus,
    savedAt: meta.fetchedAt,
  };
}
