import { EmptyState, Notice } from '../../../../shared/ui';
import type { Advice, Lead } from '../../wording/advice';

interface Props {
  advice: readonly Advice[];
  onFollow: (lead: Lead) => void;
}

export function AdviceList({ advice, onFollow }: Props) {
  return advice.map(({ tone, action, ...words }) => {
    const content = {
      ...words,
      action: action && {
        label: action.label,
        onPress: () => onFollow(action.lead),
      },
    };
    return tone ? (
      <Notice key={words.title} tone={tone} {...content} />
    ) : (
      <EmptyState key={words.title} {...content} />
    );
  });
}
