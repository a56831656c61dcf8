import { MINUTE, type ContentItem, type Language } from '@ttr/contract';
import { useDispatch, useSelector } from 'react-redux';
import { useResource } from '../../../../core/backend';
import { useNow } from '../../../../core/clock';
import { openWebPage } from '../../../../core/device';
import { showToast } from '../../../../shared/ui';
import { contentResource } from '../../repositories/more.repository';
import { contentSections } from '../../rules/content-sections';
import { feedbackSelectors } from '../../store/feedback.slice';
import { languageChosen, selectLanguage } from '../../store/preferences.slice';
import { t } from '../../strings';

async function openItem({ url }: ContentItem) {
  if (!(await openWebPage(url))) showToast(t('linkFailed'), 'danger');
}

export function useMoreViewModel() {
  const dispatch = useDispatch();
  const content = useResource(contentResource);
  const drafts = useSelector(feedbackSelectors.drafts);
  // A reply can be newer than the last tick, and hold an item published since.
  const now = Math.max(useNow(MINUTE), content.fetchedAt ?? 0);

  return {
    content,
    sections: contentSections(content.data ?? [], now),
    hasWaitingFeedback: drafts.some(draft => !draft.refused),
    hasRefusedFeedback: drafts.some(draft => draft.refused),
    language: useSelector(selectLanguage),
    chooseLanguage: (language: Language | null) =>
      dispatch(languageChosen(language)),
    openItem: (item: ContentItem) => void openItem(item),
  };
}
