import { useTranslation } from 'react-i18next';
import { useAction } from '../../core/action.hook';
import { downloadSheet } from '../../core/backend';
import { Failure } from './failure.component';

/** The heading of a list that can be saved as a spreadsheet. */
export function ExportHeading(props: {
  title: string;
  url: string;
  fileName: string;
}) {
  const { t } = useTranslation();
  const download = useAction(() => downloadSheet(props.url, props.fileName));
  return (
    <div className="row">
      <h2 className="grow">{props.title}</h2>
      <button disabled={download.busy} onClick={() => download.run()}>
        {t('common.exportCsv')}
      </button>
      <Failure error={download.error} />
    </div>
  );
}
