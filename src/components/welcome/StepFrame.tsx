import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Heading } from '../Heading';
import { useContentInsets } from '../hooks/useContentInsets';
import { useIsShortScreen } from '../hooks/useIsShortScreen';

const MIN_LARGE_TITLE_HEIGHT = 700;

interface StepFrameProps {
  illustration: ReactNode;
  title: string;
  body: string;
  actions: ReactNode;
  children: ReactNode;
}

/** The actions stay below the scrolling content, except where they would leave it no room. */
export function StepFrame({
  illustration,
  title,
  body,
  actions,
  children,
}: StepFrameProps): ReactNode {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const { paddingHorizontal, paddingBottom } = useContentInsets();
  const isShortScreen = useIsShortScreen();
  const footer = (
    <View style={[styles.actions, { paddingHorizontal, paddingBottom }]}>{actions}</View>
  );

  return (
    <>
      <ScrollView contentContainerStyle={styles.scrollContent}>
        <View style={[styles.content, { paddingHorizontal }]}>
          {!isShortScreen && illustration}
          <View style={styles.text}>
            <Heading variant={height >= MIN_LARGE_TITLE_HEIGHT ? 'welcomeTitle' : 'screenTitle'}>
              {title}
            </Heading>
            <AppText variant="body" color={palette.secondaryText}>
              {body}
            </AppText>
          </View>
          {children}
        </View>
        {isShortScreen && footer}
      </ScrollView>
      {!isShortScreen && footer}
    </>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 16, paddingTop: 4, paddingBottom: 12 },
  text: { gap: 6, paddingTop: 4 },
  actions: { gap: 10, paddingTop: 10 },
});
