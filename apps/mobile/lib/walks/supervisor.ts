import { SECOND_MS } from '@pet-friends/core/time';
import { AppState } from 'react-native';
import { checkOnRecording, noteAppLeft, noteAppReturned } from './recorder';

/** The most time that a kill can cost a walker who stands still. */
const HEARTBEAT_MS = 5 * SECOND_MS;

/** Keeps the walk in step with the clock and the app's visibility, until the result is called. */
export function superviseRecording(onBackFromPause: () => void): () => void {
  noteAppReturned(onBackFromPause);
  const heartbeat = setInterval(checkOnRecording, HEARTBEAT_MS);
  const visibility = AppState.addEventListener('change', (state) => {
    if (state === 'background') noteAppLeft();
    if (state === 'active') noteAppReturned(onBackFromPause);
  });
  return () => {
    clearInterval(heartbeat);
    visibility.remove();
    noteAppLeft();
  };
}
