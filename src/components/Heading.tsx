import type { ReactNode } from 'react';
import type { Text } from 'react-native';

import type { TextVariant } from '@/theme';

import { AppText } from './AppText';
import { useInitialFocus } from './hooks/useInitialFocus';

interface HeadingProps {
  variant: TextVariant;
  children: string;
}

/** The title of a welcome step or a sheet. It takes the screen reader's focus when it mounts. */
export function Heading(props: HeadingProps): ReactNode {
  const focusRef = useInitialFocus<Text>();

  return <AppText ref={focusRef} role="heading" {...props} />;
}
