import type { ContentItem } from '@ttr/contract';
import { Image, View } from 'react-native';
import { backendUrl } from '../../../../core/backend';
import { useFormat } from '../../../../shared/format';
import { Group, Icon, Row, SectionHeader } from '../../../../shared/ui';
import type { ContentGroup } from '../../rules/content-sections';
import { useT } from '../../strings';
import { useStyles } from './content-section.style';

const ICONS = {
  link: 'link-outline',
  recommendation: 'sparkles-outline',
  ebook: 'book-outline',
  news: 'newspaper-outline',
} as const;

interface Props extends ContentGroup {
  onOpen: (item: ContentItem) => void;
}

export function ContentSection({ kind, items, onOpen }: Props) {
  const styles = useStyles();
  const t = useT();
  const format = useFormat();

  const pictureOf = ({ imageUrl }: ContentItem) =>
    imageUrl ? (
      <Image
        aria-hidden
        source={{ uri: backendUrl(imageUrl) }}
        style={styles.picture}
      />
    ) : (
      <Icon name={ICONS[kind]} colour="accent" />
    );

  return (
    <View>
      <SectionHeader title={t(`content.${kind}`)} />
      <Group>
        {items.map(item => (
          <Row
            key={item.id}
            title={format.text(item, 'title')}
            subtitle={kind === 'news' ? format.day(item.publishedAt) : ''}
            leading={pictureOf(item)}
            trailing={<Icon name="open-outline" size={18} colour="outline" />}
            onPress={() => onOpen(item)}
          />
        ))}
      </Group>
    </View>
  );
}
