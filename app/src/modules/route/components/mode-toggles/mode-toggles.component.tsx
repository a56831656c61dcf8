import { modeSchema, type Mode } from '@ttr/contract';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../shared/ui';
import { useT } from '../../strings';
import { MODE_LOOKS, ON_MODE_FILL } from '../mode-looks';
import { useStyles } from './mode-toggles.style';

interface Props {
  modes: readonly Mode[];
  onChange: (modes: Mode[]) => void;
}

/** Each is in the colour of its mode's bars, so the toggles are also their legend. */
export function ModeToggles({ modes, onChange }: Props) {
  const t = useT();
  const styles = useStyles();
  const toggle = (mode: Mode) =>
    onChange(
      modeSchema.options.filter(
        each => modes.includes(each) !== (each === mode),
      ),
    );

  return (
    <View role="group" aria-label={t('modes')} style={styles.toggles}>
      {modeSchema.options.map(mode => {
        const isOn = modes.includes(mode);
        const { icon, fill } = MODE_LOOKS[mode];
        return (
          <Touchable
            key={mode}
            role="checkbox"
            aria-checked={isOn}
            onPress={() => toggle(mode)}
            style={styles.toggle}
          >
            <View style={[styles.disc, isOn && { backgroundColor: fill }]}>
              <Icon
                name={icon}
                size={20}
                tint={isOn ? ON_MODE_FILL : undefined}
              />
              {isOn && (
                <View style={styles.tick}>
                  <Icon name="checkmark-circle" size={16} colour="text" />
                </View>
              )}
            </View>
            <Text centred variant="caption" colour={isOn ? 'text' : 'muted'}>
              {t(`mode.${mode}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
