import { useState } from 'react';
import { joinParts } from '../../../../shared/format';
import { navigate } from '../../../../shared/navigation';
import { Button, IconButton, Notice, Screen } from '../../../../shared/ui';
import { useWatchLines } from '../../../alert';
import { FareCard } from '../../components/fare-card/fare-card.component';
import { Itinerary } from '../../components/itinerary/itinerary.component';
import { SaveSheet } from '../../components/save-sheet/save-sheet.component';
import { railLineIds, routeSpan } from '../../rules/journey';
import { routeFacts, timesText } from '../../wording/route-words';
import { tripName } from '../../wording/search-words';
import { useWords } from '../../wording/words';
import { useRouteDetail } from './route-detail.view-model';

type Model = ReturnType<typeof useRouteDetail>;

/** Why the route may not be as it looks. */
function Caveat({ model }: { model: Model }) {
  const { t, format } = useWords();
  const action = model.online
    ? { label: t('searchNow'), onPress: model.searchNow }
    : undefined;
  if (model.isSaved) {
    return (
      <Notice
        tone="primary"
        icon="bookmark"
        title={model.kept?.label}
        message={t('savedSnapshot', { time: format.dayAndClock(model.asOf) })}
        action={action}
      />
    );
  }
  if (model.isOutdated) {
    return (
      <Notice
        tone="warning"
        icon="refresh"
        message={t('outdated')}
        action={action}
      />
    );
  }
  if (model.route.rideable) return null;
  return (
    <Notice tone="danger" icon="close-circle" message={t('blockedHelp')} />
  );
}

export function RouteDetailScreen() {
  const words = useWords();
  const { t, format } = words;
  const model = useRouteDetail();
  const { route, kept } = model;
  const lineIds = railLineIds(route);
  const { watching, watch } = useWatchLines(lineIds);
  const [naming, setNaming] = useState(false);

  return (
    <Screen
      title={timesText(words, route)}
      subtitle={joinParts(
        !model.isToday && format.day(routeSpan(route).start),
        format.zoneLabel,
        routeFacts(words, route, model.ticket),
      )}
      savedAt={model.asOf}
      actions={
        <IconButton
          icon="share-outline"
          label={t('share')}
          onPress={() => void model.share()}
        />
      }
      footer={
        <>
          <Button
            variant={kept ? 'outlined' : 'filled'}
            icon={kept && 'bookmark'}
            label={t(kept ? 'rename' : 'saveRoute')}
            onPress={() => setNaming(true)}
          />
          {lineIds.length > 0 && (
            <Button
              variant="outlined"
              icon={watching ? 'notifications' : undefined}
              label={t(watching ? 'watching' : 'watchLines')}
              onPress={
                watching ? () => navigate('NotificationSettings') : watch
              }
            />
          )}
        </>
      }
    >
      <Caveat model={model} />
      <Itinerary
        route={route}
        staleSince={model.staleSince}
        troubleOf={model.troubleOf}
      />
      <FareCard route={route} />
      {naming && (
        <SaveSheet
          tripName={tripName(words, model.trip)}
          label={kept?.label}
          onSave={model.save}
          onClose={() => setNaming(false)}
        />
      )}
    </Screen>
  );
}
