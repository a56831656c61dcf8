import type { Route } from '@ttr/contract';
import { View } from 'react-native';
import { joinParts } from '../../../../shared/format';
import { Group, Row, SectionHeader, Text } from '../../../../shared/ui';
import { fareParts, surchargeOf, type FarePart } from '../../rules/fare-parts';
import { endName, fareText, rideName } from '../../wording/route-words';
import { useWords } from '../../wording/words';

function PartRow({ part, currency }: { part: FarePart; currency: string }) {
  const words = useWords();
  const { t, format } = words;
  const { first, last, rides, fare } = part;
  const lines = new Set(rides.map(ride => rideName(words, ride)));
  const surcharge = surchargeOf(part);
  return (
    <Row
      title={`${endName(words, first.from)} → ${endName(words, last.to)}`}
      subtitle={joinParts(
        [...lines].join(t('listSeparator')),
        surcharge > 0 &&
          t('surcharge', { fare: format.money(surcharge, currency) }),
      )}
      value={fareText(words, fare, { currency })}
    />
  );
}

export function FareCard({ route }: { route: Route }) {
  const words = useWords();
  const { t } = words;
  const parts = fareParts(route);
  if (parts.length === 0) return null;
  const isItemised = parts.some(part => part.fare !== null);
  const caveat =
    route.fare === null
      ? t('fareUnknownHelp')
      : route.fareEstimated && t('fareEstimateHelp');

  return (
    <View>
      <SectionHeader title={t('fare')} />
      <Group>
        {isItemised &&
          parts.map(part => (
            <PartRow
              key={part.first.dep}
              part={part}
              currency={route.currency}
            />
          ))}
        <Row
          title={t('total')}
          subtitle={caveat || undefined}
          trailing={<Text bold>{fareText(words, route.fare, route)}</Text>}
        />
      </Group>
    </View>
  );
}
