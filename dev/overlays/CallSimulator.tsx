import { Badge } from '@/components/Badge';
import { openCalculator } from '@/components/navigation';
import { NotificationCard } from '@/components/NotificationCard';
import { Touchable } from '@/components/Touchable';
import { SCREEN_MARGIN, usePalette } from '@/theme';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakeAfterCallService } from '../fakes/afterCall';

/** Adds a button to Settings that ends a call, and draws the card that Android would post. */
export function CallSimulator({ service }: { service: FakeAfterCallService }): ReactNode {
  const palette = usePalette();
  const pathname = usePathname();
  const { configuration, isCardPosted, endCall, dismissCard } = useStore(service.store);

  if (!configuration?.enabled) return null;
  if (isCardPosted) {
    return (
      <Touchable
        aria-label={configuration.actionLabel}
        onPress={() => {
          dismissCard();
          openCalculator();
        }}
        style={[styles.overlay, styles.card]}
      >
        <NotificationCard {...configuration} />
      </Touchable>
    );
  }

  if (pathname !== '/settings') return null;
  return (
    <Touchable onPress={endCall} style={[styles.overlay, styles.button]}>
      <Badge
        icon="phone-hangup-outline"
        label="End a call"
        tone={palette.warning}
        maxFontScale={1}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: initialWindowMetrics?.insets.top ?? 0,
    padding: SCREEN_MARGIN,
  },
  card: { width: '100%' },
  button: { alignSelf: 'flex-end' },
});
