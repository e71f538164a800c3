import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { setInForeground } from '@/core/foreground';
import { followZone } from '@/core/zone';

let isFollowing = false;

/** Keeps the rules in step with what changes around a running app: its zone, and being left. */
export function followDevice(): void {
  if (isFollowing) return;
  isFollowing = true;
  // Hermes caches the zone's offset, and React Native never resets that.
  followZone(() => getCalendars()[0].timeZone);
  setInForeground(AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => setInForeground(state !== 'background'));
}
