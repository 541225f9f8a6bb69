import { registerRootComponent } from 'expo';
import '@/lib/i18n/setup';
import { App } from './App';

registerRootComponent(App);
