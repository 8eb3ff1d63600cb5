import { router, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettingsStore } from '@/state/hooks';
import { isFirstRun } from '@/state/settingsStore';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useContentInsets } from './hooks/useContentInsets';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactNode {
  const { paddingHorizontal } = useContentInsets();
  const navigation = useNavigation();
  const rootPath = useSettingsStore(isFirstRun) ? '/welcome' : '/';

  function closeScreen(): void {
    // The second half of a double tap must not close the screen below too.
    if (!navigation.isFocused()) return;
    // A screen opened by a deep link has nothing below it.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace(rootPath);
  }

  return (
    <View style={[styles.header, { paddingHorizontal }]}>
      <BackButton onPress={closeScreen} />
      <AppText
        variant="screenTitle"
        role="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  title: { flex: 1 },
});
