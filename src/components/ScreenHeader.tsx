import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useContentInsets } from './hooks/useContentInsets';
import { closeScreen } from './navigation';

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactNode {
  const { paddingHorizontal } = useContentInsets();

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
