import { create } from 'zustand';

/** Longer than the gap within a double tap, and too short to be felt. */
const HOLD_MS = 450;

export const useTapHold = create(() => ({ isHeld: false }));

let release: ReturnType<typeof setTimeout> | undefined;

/** For an action after which another control moves under the finger: the second tap does nothing. */
export function holdTaps(): void {
  clearTimeout(release);
  useTapHold.setState({ isHeld: true });
  release = setTimeout(() => useTapHold.setState({ isHeld: false }), HOLD_MS);
}
