import { Easing } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme';

/** Reanimated skips this, like every animation, when the system asks for reduced motion. */
export const CHANGE_TIMING = { duration: DURATIONS_MS.change, easing: Easing.out(Easing.cubic) };
