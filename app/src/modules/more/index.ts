import type { AppModule } from '../../shared/app-module';
import { chooseLanguage } from '../../shared/i18n';
import { FeedbackSender } from './components/feedback-sender/feedback-sender.component';
import { FeedbackScreen } from './screens/feedback/feedback.screen';
import { LicencesScreen } from './screens/licences/licences.screen';
import { MoreScreen } from './screens/more/more.screen';
import { keptFeedback } from './store/feedback.slice';
import { keptPreferences, selectLanguage } from './store/preferences.slice';

declare global {
  interface ScreenParams {
    Licences: undefined;
  }
}

export const moreModule: AppModule = {
  screens: {
    More: MoreScreen,
    Feedback: FeedbackScreen,
    Licences: LicencesScreen,
  },
  slices: [keptPreferences, keptFeedback],
  Background: FeedbackSender,
  startUp(store) {
    store.subscribe(() => chooseLanguage(store.select(selectLanguage)));
  },
};
