import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconBox } from './IconBox';

export interface Feature {
  icon: IconName;
  text: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactNode {
  return (
    <View style={styles.list}>
      {features.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <IconBox icon={icon} />
          <AppText variant="detail" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
