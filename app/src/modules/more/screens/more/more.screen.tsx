import { View } from 'react-native';
import { APP_VERSION } from '../../../../config/version';
import { navigate } from '../../../../shared/navigation';
import {
  Group,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Tag,
} from '../../../../shared/ui';
import { ContentSection } from '../../components/content-section/content-section.component';
import { LanguageRow } from '../../components/language-row/language-row.component';
import { useT } from '../../strings';
import { useMoreViewModel } from './more.view-model';

export function MoreScreen() {
  const t = useT();
  const model = useMoreViewModel();

  return (
    <Screen
      title={t('title')}
      savedAt={model.content.fetchedAt}
      onRefresh={model.content.refetch}
    >
      <Group>
        <Row
          icon="card-outline"
          title={t('cardBalance')}
          onPress={() => navigate('CardBalance')}
        />
        <Row
          icon="notifications-outline"
          title={t('notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <Row
          chevron
          icon="chatbubble-ellipses-outline"
          title={t('feedback')}
          value={model.hasWaitingFeedback ? t('waiting') : undefined}
          trailing={
            model.hasRefusedFeedback && (
              <Tag tone="danger" label={t('refused')} />
            )
          }
          onPress={() => navigate('Feedback')}
        />
      </Group>

      <QueryView query={model.content}>
        {() =>
          model.sections.map(section => (
            <ContentSection
              key={section.kind}
              {...section}
              onOpen={model.openItem}
            />
          ))
        }
      </QueryView>

      <View>
        <SectionHeader title={t('about')} />
        <Group>
          <LanguageRow value={model.language} onChange={model.chooseLanguage} />
          <Row
            icon="document-text-outline"
            title={t('licences')}
            onPress={() => navigate('Licences')}
          />
          <Row
            icon="information-circle-outline"
            title={t('version')}
            value={APP_VERSION}
          />
        </Group>
      </View>
    </Screen>
  );
}
