import { useResource } from '../../../../core/backend';
import { useFormat } from '../../../../shared/format';
import { Notice } from '../../../../shared/ui';
import { serviceOn } from '../../repositories/position.repository';
import { useT } from '../../strings';

/** Says why a line is empty: the timetable has nothing on it, or nothing is being reported. */
export function NoTrains({ lineId }: { lineId: string }) {
  const t = useT();
  const format = useFormat();
  const { data: service, isLoading } = useResource(serviceOn(lineId));
  if (isLoading) return null;
  if (service?.scheduledTrains !== 0) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('noLiveData')}
        message={service ? t('noLiveDataHint') : ''}
      />
    );
  }
  const { nextDeparture } = service;
  return (
    <Notice
      tone="neutral"
      icon="moon-outline"
      title={t('noTrains')}
      message={
        nextDeparture
          ? t('nextTrain', { time: format.moment(nextDeparture) })
          : ''
      }
    />
  );
}
