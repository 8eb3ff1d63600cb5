import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AD_CONSENT_ANSWERS } from '@/domain/settings';
import { useAdStore, useSettingsStore } from '@/state/hooks';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DividedList } from '../ListGroup';
import { ListRow } from '../ListRow';
import { openPrivacyPolicy } from '../navigation';
import { RadioIndicator } from '../RadioIndicator';
import { SheetHeader } from '../SheetHeader';

export function AdConsentSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const adConsent = useSettingsStore((state) => state.settings.adConsent);
  const chooseConsent = useAdStore((state) => state.chooseConsent);

  return (
    <BottomSheet onClose={onClose}>
      <SheetHeader icon="tune-variant" title={t('ads.title')} body={t('ads.body')} />
      <DividedList role="radiogroup">
        {AD_CONSENT_ANSWERS.map((answer) => (
          <ListRow
            key={answer}
            role="radio"
            aria-checked={answer === adConsent}
            label={t(`ads.answers.${answer}`)}
            accessory={<RadioIndicator isChecked={answer === adConsent} />}
            onPress={() => {
              chooseConsent(answer);
              onClose();
            }}
          />
        ))}
      </DividedList>
      <Button variant="link" label={t('privacy.title')} onPress={openPrivacyPolicy} />
    </BottomSheet>
  );
}
