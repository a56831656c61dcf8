import { parseGeoPlace } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import { Text, Touchable } from '../../../../shared/ui';
import type { Call } from '../../rules/itinerary';
import { endName } from '../../wording/route-words';
import { useWords } from '../../wording/words';
import { useStyles } from './itinerary.style';
import { StepRow, type Track } from './step-row.component';

function Station({ call: { placeId, place, platform, exit } }: { call: Call }) {
  const styles = useStyles();
  const words = useWords();
  const { common, format } = words;
  const content = (
    <>
      <Text variant="heading" style={styles.shrinking}>
        {endName(words, place)}
      </Text>
      <Text variant="caption" colour="muted" style={styles.shrinking}>
        {joinParts(
          platform && common('platform', { platform }),
          exit && format.name(exit),
        )}
      </Text>
    </>
  );
  return parseGeoPlace(placeId) ? (
    <View style={styles.station}>{content}</View>
  ) : (
    <Touchable
      onPress={() => navigate('StationDetail', { stationId: placeId })}
      style={styles.station}
    >
      {content}
    </Touchable>
  );
}

interface Props {
  call: Call;
  above: Track | undefined;
  below: Track | undefined;
}

export function CallStep({ call, above, below }: Props) {
  const styles = useStyles();
  const words = useWords();
  const isThrough = call.kind === 'stay-on-board';
  const ink = isThrough ? 'muted' : 'text';
  return (
    <StepRow
      above={above}
      below={below ?? null}
      marker={!isThrough && styles.marker}
      time={
        <Text
          bold={!isThrough}
          variant={isThrough ? 'caption' : 'body'}
          colour={call.late ? 'warning' : ink}
        >
          {words.format.clock(call.at)}
        </Text>
      }
    >
      {isThrough ? (
        <Text variant="secondary" style={styles.through}>
          {joinParts(endName(words, call.place), words.t('stayOnBoard'))}
        </Text>
      ) : (
        <Station call={call} />
      )}
    </StepRow>
  );
}
