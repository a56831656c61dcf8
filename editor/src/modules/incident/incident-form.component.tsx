import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../shared/ui/failure.component';
import { CauseFields } from './cause-fields.component';
import { FurtherFields } from './further-fields.component';
import type { IncidentFormModel } from './incident-form.view-model';
import { PlaceFields } from './place-fields.component';

function Wording({
  model: { problem, preview },
}: {
  model: IncidentFormModel;
}) {
  const { t } = useTranslation();
  if (preview.error) {
    return (
      <Failure error={preview.error} onRetry={() => void preview.refetch()} />
    );
  }
  return (
    <section className="notice primary" aria-label={t('form.preview')}>
      <h3>{t('form.preview')}</h3>
      {preview.data ? (
        <>
          <p lang="ja">{preview.data.message}</p>
          <p lang="en">{preview.data.messageEn}</p>
        </>
      ) : (
        <small role="status">
          {problem ? t(`form.problems.${problem}`) : t('common.loading')}
        </small>
      )}
    </section>
  );
}

export function IncidentForm(props: {
  model: IncidentFormModel;
  onCancel: () => void;
}) {
  const { t } = useTranslation();
  const { model, onCancel } = props;
  const { form, preview, publish } = model;
  const isStarted = model.isDirty || model.isUpdate;
  return (
    <FormProvider {...form}>
      {/* Enter in a field must not tell thousands of riders. */}
      <form className="card" onSubmit={event => event.preventDefault()}>
        <PlaceFields sharingLineIds={preview.data?.sharingLineIds ?? []} />
        <CauseFields />
        <FurtherFields />
        <div className="action-bar">
          <Wording model={model} />
          <Failure error={publish.error} />
          <strong role="status" className="grow">
            {preview.data &&
              t('form.riders', { count: preview.data.ridersToTell })}
            {publish.result && !isStarted && (
              <span className="badge success">{t('incidents.published')}</span>
            )}
          </strong>
          <div className="row">
            {isStarted && (
              <button type="button" onClick={onCancel}>
                {t('common.cancel')}
              </button>
            )}
            <button
              type="button"
              className="filled"
              disabled={!preview.data || publish.busy}
              onClick={() => publish.run()}
            >
              {t('common.publish')}
            </button>
          </div>
        </div>
      </form>
    </FormProvider>
  );
}
