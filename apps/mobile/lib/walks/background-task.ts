import { listenInBackground } from './position-feed';
import { recordFixes } from './recorder';

listenInBackground(recordFixes);
