import type { ReactNode } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';

/** The app icon, whose colours are the same in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={14} fill="#0A6B73" />
      <Path
        d="M24 8c6.5 7.4 11.5 13.6 11.5 20a11.5 11.5 0 0 1-23 0C12.5 21.6 17.5 15.4 24 8z"
        fill="#FFFFFF"
      />
      <Path d="M19 25.5h10M19 31h10" stroke="#E38A12" strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
