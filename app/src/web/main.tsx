import './page.css';
import './plain-zod';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import { currentLanguage, onLanguageChange } from '../shared/i18n';
import { startApp } from '../start-app';

// The language picks the Japanese shapes of kanji, and a screen reader's voice.
const markLanguage = () => (document.documentElement.lang = currentLanguage());
markLanguage();
onLanguageChange(markLanguage);

// Otherwise the other tabs lie behind the open one, where the keyboard still reaches them.
enableScreens();

const Root = startApp();
createRoot(document.getElementById('root') as HTMLElement).render(<Root />);

// The slices of the Japanese font are many, and the first screen need not wait for their list.
void import('./fonts');
