import { registerRootComponent } from 'expo';
import { InteractionManager, Platform } from 'react-native';
import '@/lib/i18n/setup';
import '@/lib/walks/background-task';
import { App } from './App';

// Without a deadline, a list adds rows only when the browser calls itself idle, and after a scroll
// Chromium may never do so.
if (Platform.OS === 'web') InteractionManager.setDeadline(16);

registerRootComponent(App);
