import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setEditorToken, useSignedIn } from './core/session';
import { BoardScreen } from './modules/board/board.screen';
import { FeedbackScreen } from './modules/feedback/feedback.screen';
import { IncidentsScreen } from './modules/incident/incidents.screen';
import { RecordsScreen } from './modules/records/records.screen';
import { SignInScreen } from './modules/sign-in/sign-in.screen';
import { switchLanguage } from './shared/i18n/i18n';
import { NetworkProvider } from './shared/network/network.provider';

const SCREENS = {
  incidents: IncidentsScreen,
  board: BoardScreen,
  records: RecordsScreen,
  feedback: FeedbackScreen,
};
type Tab = keyof typeof SCREENS;
const TABS = Object.keys(SCREENS) as Tab[];

function Workspace() {
  const { t } = useTranslation();
  const [current, setCurrent] = useState<Tab>('incidents');
  return (
    <>
      <nav className="pills tabs">
        {TABS.map(tab => (
          <button
            key={tab}
            className="pill"
            aria-current={tab === current && 'page'}
            onClick={() => setCurrent(tab)}
          >
            {t(`tabs.${tab}`)}
          </button>
        ))}
      </nav>
      <NetworkProvider>
        {/* All stay mounted, so that a look at another tab loses nothing typed. */}
        {TABS.map(tab => {
          const Screen = SCREENS[tab];
          return (
            <div key={tab} hidden={tab !== current}>
              <Screen />
            </div>
          );
        })}
      </NetworkProvider>
    </>
  );
}

export function App() {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  return (
    <div className="page">
      <header className="row">
        <h1 className="grow">{t('title')}</h1>
        <button className="plain" onClick={switchLanguage}>
          {t('otherLanguage')}
        </button>
        {signedIn && (
          <button className="plain" onClick={() => setEditorToken(null)}>
            {t('signIn.out')}
          </button>
        )}
      </header>
      <main>{signedIn ? <Workspace /> : <SignInScreen />}</main>
    </div>
  );
}
