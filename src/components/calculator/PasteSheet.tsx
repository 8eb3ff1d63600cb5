import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_EXPRESSION_LENGTH } from '@/domain/calculator';
import { parsePastedText, type PasteResult } from '@/format';
import { useCalculatorStore, useStores } from '@/state/hooks';
import { usePalette } from '@/theme';

import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { useLocale } from '../hooks/useLocale';
import { SheetHeader } from '../SheetHeader';
import { ReadingOption } from './ReadingOption';

type PasteStep =
  | { kind: 'offer' }
  | Exclude<PasteResult, { kind: 'expression' }>
  | { kind: 'refused'; reason: 'readFailed'; excerpt: '' };

/** Offers Paste, and only then reads the clipboard. It stays open if the text needs a question. */
export function PasteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { numberFormat } = useLocale();
  const { clipboard } = useStores().services;
  const insertExpression = useCalculatorStore((state) => state.insertExpression);
  const [step, setStep] = useState<PasteStep>({ kind: 'offer' });
  const [isReading, setIsReading] = useState(false);

  function finishPaste(expression: string): void {
    insertExpression(expression);
    onClose();
  }

  async function pasteClipboard(): Promise<void> {
    setIsReading(true);
    const text = await clipboard.readText().catch(() => null);
    if (text === null) {
      setStep({ kind: 'refused', reason: 'readFailed', excerpt: '' });
      return;
    }
    const result = parsePastedText(text, numberFormat);
    if (result.kind === 'expression') finishPaste(result.expression);
    else setStep(result);
  }

  return (
    <BottomSheet onClose={onClose}>
      {step.kind === 'offer' && (
        <>
          <SheetHeader icon="content-paste" title={t('paste.title')} body={t('paste.body')} />
          <Button label={t('paste.action')} disabled={isReading} onPress={pasteClipboard} />
        </>
      )}
      {step.kind === 'ambiguous' && (
        <>
          <SheetHeader
            icon="help-circle-outline"
            title={t('paste.ambiguousTitle', { number: step.number })}
            body={t('paste.ambiguousBody')}
          />
          <ReadingOption
            label={t('paste.decimalReading')}
            expression={step.decimalReading}
            onSelect={finishPaste}
          />
          <ReadingOption
            label={t('paste.groupedReading')}
            expression={step.groupedReading}
            onSelect={finishPaste}
          />
        </>
      )}
      {step.kind === 'refused' && (
        <SheetHeader
          icon="clipboard-alert-outline"
          tone={palette.danger}
          title={t('paste.refusedTitle')}
          body={t(`paste.refusals.${step.reason}`, {
            excerpt: step.excerpt,
            limit: MAX_EXPRESSION_LENGTH,
          })}
        />
      )}
      <Button
        variant="muted"
        label={t(step.kind === 'refused' ? 'common.close' : 'common.cancel')}
        onPress={onClose}
      />
    </BottomSheet>
  );
}
