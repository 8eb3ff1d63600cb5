import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/theme';

import { IllustrationPanel } from './IllustrationPanel';
import { PERMISSION_ICONS } from '../../Icon';
import { Logo } from '../../Logo';
import { Surface } from '../../Surface';

const APP_ICON_SIZE = 46;
const APP_ICON_COUNT = 9;
const LOGO_INDEX = 4;

/** A Home screen with Tanksum among the other apps. */
export function HomeIllustration(): ReactNode {
  const { neutral } = usePalette();

  return (
    <IllustrationPanel watermarkIcon={PERMISSION_ICONS.home}>
      <Surface style={styles.homeScreen}>
        {Array.from({ length: APP_ICON_COUNT }, (_, index) =>
          index === LOGO_INDEX ? (
            <Logo key={index} size={APP_ICON_SIZE} />
          ) : (
            <View key={index} style={[styles.appIcon, { backgroundColor: neutral.tint }]} />
          ),
        )}
      </Surface>
    </IllustrationPanel>
  );
}

const styles = StyleSheet.create({
  homeScreen: {
    width: 198,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    padding: 16,
  },
  appIcon: { width: APP_ICON_SIZE, height: APP_ICON_SIZE, borderRadius: 14 },
});
