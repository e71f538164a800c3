// A phone has the whole app at hand, so nothing is fetched or waited for.
import type { ComponentType } from 'react';

import { LATER_SCREENS, type LaterScreen } from './laterScreens';

export { Safekeeping as DeferredSafekeeping } from './Safekeeping';

export const deferredScreen = <Props extends object>(name: LaterScreen): ComponentType<Props> =>
  LATER_SCREENS[name]();

export function useFetchAhead(): void {}
