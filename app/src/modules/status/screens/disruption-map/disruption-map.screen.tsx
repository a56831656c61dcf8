import type { DisruptionBoard } from '@ttr/contract';
import { ZoomableImage } from '../../../../shared/components/zoomable-image';
import { joinParts, useFormat } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import { EmptyState, QueryView, Screen, Text } from '../../../../shared/ui';
import { AltTransferLines } from '../../components/line-row/line-group.component';
import { useDisruptionBoard } from '../../repositories/status.repository';
import { useT } from '../../strings';

function Board({
  imageUrl,
  description,
  descriptionEn,
  altTransferLineIds,
}: DisruptionBoard) {
  const t = useT();
  const words = useFormat().text(
    { description: description ?? descriptionEn ?? '', descriptionEn },
    'description',
  );
  return (
    <>
      <ZoomableImage url={imageUrl} label={t('board.image')} />
      {words !== '' && <Text selectable>{words}</Text>}
      <AltTransferLines lineIds={altTransferLineIds} />
    </>
  );
}

export function DisruptionMapScreen() {
  const t = useT();
  const format = useFormat();
  const board = useDisruptionBoard();
  const publishedAt = board.data?.publishedAt;

  return (
    <Screen
      title={t('board')}
      subtitle={
        publishedAt &&
        joinParts(
          t('board.published', { time: format.moment(publishedAt) }),
          format.zoneLabel,
        )
      }
      savedAt={board.fetchedAt}
      onRefresh={board.refetch}
    >
      <QueryView
        query={board}
        empty={
          <EmptyState
            icon="map-outline"
            title={t('board.nothing')}
            message={t('board.calm')}
            action={{
              label: t('board.toList'),
              onPress: () => navigate('StatusList'),
            }}
          />
        }
      >
        {shown => shown && <Board {...shown} />}
      </QueryView>
    </Screen>
  );
}
