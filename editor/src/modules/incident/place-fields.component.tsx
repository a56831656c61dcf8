import { useQuery } from '@tanstack/react-query';
import {
  directionSchema,
  sectionRows,
  textIn,
  type LineDiagram,
} from '@ttr/contract';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../shared/i18n/i18n';
import {
  LineLabel,
  useLineName,
} from '../../shared/network/line-label.component';
import { LinePicker } from '../../shared/network/line-picker.component';
import { Failure } from '../../shared/ui/failure.component';
import { Field } from '../../shared/ui/field.component';
import type { IncidentValues } from './incident-values';
import { diagramQuery } from './incident.repository';

function SectionFields({ diagram }: { diagram?: LineDiagram }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useFormContext<IncidentValues>();
  const { field: from } = useController({ control, name: 'fromStationId' });
  const { field: to } = useController({ control, name: 'toStationId' });
  const { field: direction } = useController({ control, name: 'direction' });
  const rows = diagram?.rows ?? [];
  const stations = [...new Map(rows.map(row => [row.stationId, row])).values()];
  const options = stations.map(station => (
    <option key={station.stationId} value={station.stationId}>
      {textIn(language, station, 'name')}
    </option>
  ));
  const way = diagram ? sectionRows(diagram, from.value, to.value) : [];

  function goOtherWay() {
    const ends = [from.value, to.value];
    from.onChange(ends[1]);
    to.onChange(ends[0]);
  }

  return (
    <>
      <fieldset className="fields" disabled={!diagram}>
        <Field label={t('form.from')}>
          <select {...from}>
            <option value="">{t('form.wholeLine')}</option>
            {options}
          </select>
        </Field>
        <Field label={t('form.to')}>
          <select {...to}>
            <option value="">{t('form.wholeLine')}</option>
            {options}
          </select>
        </Field>
        <Field label={t('form.direction')}>
          <select {...direction}>
            <option value="">{t('form.bothWays')}</option>
            {diagram &&
              directionSchema.options.map(way => (
                <option key={way} value={way}>
                  {textIn(language, diagram.directionNames[way], 'name')}
                </option>
              ))}
          </select>
        </Field>
      </fieldset>
      {way.length > 1 && (
        <div className="row">
          <small className="grow">
            {way.map(row => textIn(language, rows[row], 'name')).join(' – ')}
          </small>
          {diagram?.loop && (
            <button type="button" onClick={goOtherWay}>
              {t('form.otherWay')}
            </button>
          )}
        </div>
      )}
    </>
  );
}

function SharingLines(props: {
  lineIds: string[];
  onAdd: (id: string) => void;
}) {
  const { t } = useTranslation();
  const nameOf = useLineName();
  if (props.lineIds.length === 0) return null;
  return (
    <fieldset className="pills">
      <legend>{t('form.sharing')}</legend>
      {props.lineIds.map(id => (
        <button
          key={id}
          type="button"
          className="pill"
          aria-label={t('form.add', { name: nameOf(id) })}
          onClick={() => props.onAdd(id)}
        >
          + <LineLabel id={id} />
        </button>
      ))}
    </fieldset>
  );
}

/** Where it is: the lines, and the section of the first of them. */
export function PlaceFields({ sharingLineIds }: { sharingLineIds: string[] }) {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<IncidentValues>();
  const { field: lines } = useController({ control, name: 'lineIds' });
  const diagram = useQuery(diagramQuery(lines.value.at(0)));

  function changeLines(lineIds: string[]) {
    if (lineIds[0] !== lines.value[0]) {
      setValue('fromStationId', '');
      setValue('toStationId', '');
      setValue('direction', '');
    }
    lines.onChange(lineIds);
  }

  return (
    <>
      <LinePicker
        label={t('form.lines')}
        value={lines.value}
        onChange={changeLines}
      />
      <Failure error={diagram.error} onRetry={() => void diagram.refetch()} />
      <SectionFields diagram={diagram.data} />
      <SharingLines
        lineIds={sharingLineIds.filter(id => !lines.value.includes(id))}
        onAdd={id => changeLines([...lines.value, id])}
      />
    </>
  );
}
