import { registerRootComponent } from 'expo';
import '@/lib/i18n/setup';
import '@/lib/walks/background-task';
import { App } from './App';

registerRootComponent(App);
