import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '@/theme';

import { useContentInsets } from '../hooks/useContentInsets';
import { MessagePanel, type MessagePanelProps } from '../MessagePanel';
import { Screen } from '../Screen';

export function MessageScreen(props: MessagePanelProps): ReactNode {
  const contentInsets = useContentInsets();

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, contentInsets]}>
        <MessagePanel {...props} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SCREEN_MARGIN },
});
