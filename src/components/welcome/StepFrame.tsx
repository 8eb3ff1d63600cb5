import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { usePalette } from '@/theme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ButtonGroup } from '../ButtonGroup';
import { Heading } from '../Heading';
import { useContentInsets } from '../hooks/useContentInsets';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { openPrivacyPolicy } from '../navigation';

const MIN_LARGE_TITLE_HEIGHT = 700;

interface StepFrameProps {
  illustration: ReactNode;
  title: string;
  body: string;
  showsPolicyLink?: boolean;
  actions: ReactNode;
  children: ReactNode;
}

/** The content scrolls and the actions stay in view. A short screen omits the illustration. */
export function StepFrame({
  illustration,
  title,
  body,
  showsPolicyLink = false,
  actions,
  children,
}: StepFrameProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const contentInsets = useContentInsets();
  const isShortScreen = useIsShortScreen();
  const policyLink = showsPolicyLink && (
    <Button variant="link" label={t('privacy.title')} onPress={openPrivacyPolicy} />
  );

  return (
    <>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: contentInsets.paddingHorizontal },
        ]}
      >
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
        {isShortScreen && policyLink}
      </ScrollView>
      <View style={[styles.footer, contentInsets]}>
        {!isShortScreen && policyLink}
        <ButtonGroup>{actions}</ButtonGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 16, paddingTop: 4, paddingBottom: 8 },
  text: { gap: 6, paddingTop: 4 },
  footer: { gap: 4, paddingTop: 8 },
});
