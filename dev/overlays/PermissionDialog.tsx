import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Surface } from '@/components/Surface';
import { usePalette } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { FakePermissionService } from '../fakes/permissions';

const SURFACE_NAMES = { prompt: 'Stand-in system dialog', settings: 'Stand-in system settings' };
const QUESTIONS = {
  notifications: 'Let Tanksum send notifications?',
  phone: 'Let Tanksum read the phone state?',
  home: 'Let Tanksum run in the background?',
};

export function PermissionDialog({ service }: { service: FakePermissionService }): ReactNode {
  const palette = usePalette();
  const dialog = useStore(service.dialogStore, (state) => state.dialogs[0]);

  if (dialog === undefined) return null;
  return (
    <View
      accessibilityViewIsModal
      role="alertdialog"
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: palette.backdrop }]}
    >
      <Surface style={styles.dialog}>
        <AppText variant="caption" color={palette.secondaryText} style={styles.text}>
          {SURFACE_NAMES[dialog.surface]}
        </AppText>
        <AppText variant="button" role="heading" style={styles.text}>
          {QUESTIONS[dialog.kind]}
        </AppText>
        <Button variant="muted" label="Allow" onPress={() => dialog.submitAnswer('granted')} />
        <Button variant="muted" label="Don't allow" onPress={() => dialog.submitAnswer('denied')} />
        <Button variant="muted" label="Block" onPress={() => dialog.submitAnswer('blocked')} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: { width: '100%', maxWidth: 320, gap: 8, padding: 20 },
  text: { textAlign: 'center', writingDirection: 'ltr' },
});
