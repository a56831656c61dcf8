import { View } from 'react-native';
import { Group, Row, Screen, SectionHeader } from '../../../../shared/ui';
import { useT } from '../../strings';
import { LIBRARIES } from './libraries';

export function LicencesScreen() {
  const t = useT();
  return (
    <Screen title={t('licences')}>
      {Object.entries(LIBRARIES).map(([licence, names]) => (
        <View key={licence}>
          <SectionHeader title={licence} />
          <Group>
            {names.map(name => (
              <Row key={name} title={name} />
            ))}
          </Group>
        </View>
      ))}
    </Screen>
  );
}
