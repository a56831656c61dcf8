import { EmptyState, Notice } from '../../../../shared/ui';
import type { Advice, Lead } from '../../wording/advice';

interface Props {
  advice: readonly Advice[];
  /** There are no routes, so the advice is the whole answer. */
  alone: boolean;
  onFollow: (lead: Lead) => void;
}

export function AdviceList({ advice, alone, onFollow }: Props) {
  const Shape = alone ? EmptyState : Notice;
  return advice.map(({ action, ...content }) => (
    <Shape
      key={content.title}
      {...content}
      action={
        action && { label: action.label, onPress: () => onFollow(action.lead) }
      }
    />
  ));
}
