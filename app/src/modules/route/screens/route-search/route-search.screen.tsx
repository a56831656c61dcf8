import { openAppSettings } from '../../../../core/device';
import { useCommonT } from '../../../../shared/i18n';
import {
  Button,
  Card,
  FieldError,
  Notice,
  Screen,
  Text,
} from '../../../../shared/ui';
import { RecentSearches } from '../../components/kept-trips/recent-searches.component';
import { SavedRoutes } from '../../components/kept-trips/saved-routes.component';
import { ModeToggles } from '../../components/mode-toggles/mode-toggles.component';
import { OptionsButton } from '../../components/options-sheet/options-button.component';
import { PlaceFields } from '../../components/place-fields/place-fields.component';
import { TimingFields } from '../../components/timing-fields/timing-fields.component';
import { isHere } from '../../rules/search';
import { useT } from '../../strings';
import { useStyles } from './route-search.style';
import { useRouteSearch } from './route-search.view-model';

export function RouteSearchScreen() {
  const t = useT();
  const common = useCommonT();
  const styles = useStyles();
  const model = useRouteSearch();
  const { fields, change, faultOf } = model;
  const needsLocation = [fields.from, fields.to].some(
    place => place && isHere(place),
  );

  return (
    <Screen
      title={t('title')}
      actions={<OptionsButton />}
      savedAt={model.savedAt}
    >
      {model.hasNoTimetable && (
        <Notice
          tone="warning"
          icon="calendar-outline"
          title={t('noTimetable')}
          message={t('noTimetableHelp')}
        />
      )}
      <Card style={styles.form}>
        <PlaceFields places={fields} onChange={change} faultOf={faultOf} />
        {needsLocation && model.locationStatus === 'denied' && (
          <Notice
            tone="warning"
            message={t('locationOff')}
            action={{
              label: t('turnOnLocation'),
              onPress: () => void openAppSettings(),
            }}
          />
        )}
        <TimingFields timing={fields} onChange={change} />
        <FieldError message={faultOf('when')} />
        <ModeToggles
          modes={fields.modes}
          onChange={modes => change({ modes })}
        />
        <FieldError message={faultOf('modes')} />
      </Card>
      <Button
        icon="search"
        label={t('search')}
        disabled={!model.canSearch}
        busy={model.locationStatus === 'locating'}
        onPress={model.submit}
      />
      {!model.online && (
        <Text centred variant="caption" colour="muted">
          {common('needsConnection')}
        </Text>
      )}
      <SavedRoutes />
      <RecentSearches disabled={!model.canSearch} onRepeat={model.repeat} />
    </Screen>
  );
}
