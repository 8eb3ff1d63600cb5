import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';

import { openCalculator } from '../navigation';

/** The after-call card's target. A link to "/" would push a second Calculator over the open screen. */
export function CalculatorLink(): ReactNode {
  useFocusEffect(openCalculator);
  return null;
}
