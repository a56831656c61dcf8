import { Icon, Touchable } from '../../../../shared/ui';
import { useWatchLines } from '../../hooks/watch-lines.hook';
import { useT } from '../../strings';
import { useStyles } from './line-bell.style';

/** A header button that subscribes to a line. */
export function LineBell({ lineId }: { lineId: string }) {
  const styles = useStyles();
  const t = useT();
  const { watching, watch, unwatch } = useWatchLines([lineId]);
  return (
    <Touchable
      role="switch"
      aria-checked={watching}
      aria-label={t('bell')}
      onPress={watching ? unwatch : watch}
      style={styles.bell}
    >
      <Icon
        name={watching ? 'notifications' : 'notifications-outline'}
        size={24}
        colour="accent"
      />
    </Touchable>
  );
}
