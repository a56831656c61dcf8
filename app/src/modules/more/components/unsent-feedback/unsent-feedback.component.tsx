import { View } from 'react-native';
import {
  Group,
  Row,
  SectionHeader,
  SwipeToDelete,
  Tag,
} from '../../../../shared/ui';
import type { FeedbackDraft } from '../../store/feedback.slice';
import { useT } from '../../strings';

const EXCERPT_LENGTH = 60;

function excerptOf(text: string) {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const cut = characters.length > EXCERPT_LENGTH;
  return characters.slice(0, EXCERPT_LENGTH).join('') + (cut ? '…' : '');
}

interface Props {
  drafts: FeedbackDraft[];
  onEdit: (draft: FeedbackDraft) => void;
  onDelete: (draft: FeedbackDraft) => void;
}

export function UnsentFeedback({ drafts, onEdit, onDelete }: Props) {
  const t = useT();
  if (drafts.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('unsent')} />
      <Group>
        {drafts.map(draft => (
          <SwipeToDelete
            key={draft.id}
            name={excerptOf(draft.text)}
            onDelete={() => onDelete(draft)}
          >
            <Row
              title={excerptOf(draft.text)}
              subtitle={t(draft.refused ? 'refusedHint' : 'waiting')}
              trailing={
                draft.refused && <Tag tone="danger" label={t('refused')} />
              }
              onPress={draft.refused ? () => onEdit(draft) : undefined}
            />
          </SwipeToDelete>
        ))}
      </Group>
    </View>
  );
}
