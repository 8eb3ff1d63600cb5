import { useTranslation } from 'react-i18next';

import { countOpenGroups } from '@/calc';
import type { Key } from '@/domain/calculator';
import { useCalculatorStore } from '@/state/hooks';
import { usePalette, type Palette, type Tone } from '@/theme';

import { useLocale } from '../hooks/useLocale';

interface NamedKey {
  name:
    | 'add'
    | 'subtract'
    | 'multiply'
    | 'divide'
    | 'percent'
    | 'parenthesis'
    | 'clear'
    | 'decimal'
    | 'backspace'
    | 'equals';
  /** Absent where the key is drawn as an icon or follows the locale. */
  symbol?: string;
  emphasis: 'plain' | 'tinted' | 'strong';
}

/** Every key that is not a digit. */
const NAMED_KEYS: Partial<Record<Key, NamedKey>> = {
  '+': { name: 'add', symbol: '+', emphasis: 'tinted' },
  '-': { name: 'subtract', symbol: '−', emphasis: 'tinted' },
  '*': { name: 'multiply', symbol: '×', emphasis: 'tinted' },
  '/': { name: 'divide', symbol: '÷', emphasis: 'tinted' },
  '%': { name: 'percent', symbol: '%', emphasis: 'tinted' },
  parenthesis: { name: 'parenthesis', symbol: '( )', emphasis: 'tinted' },
  clear: { name: 'clear', symbol: 'C', emphasis: 'tinted' },
  '.': { name: 'decimal', emphasis: 'plain' },
  backspace: { name: 'backspace', emphasis: 'plain' },
  '=': { name: 'equals', symbol: '=', emphasis: 'strong' },
};

interface KeyColors {
  color: string;
  backgroundColor: string;
  boxShadow?: string;
}

interface KeyAppearance extends KeyColors {
  testID: string;
  label: string;
  symbol?: string;
  /** The number of open groups on the parenthesis key, and 0 on every other key. */
  openCount: number;
}

function getKeyColors(emphasis: NamedKey['emphasis'], palette: Palette, modeTone: Tone): KeyColors {
  switch (emphasis) {
    case 'plain':
      return { color: palette.text, backgroundColor: palette.surface, boxShadow: palette.shadow };
    case 'tinted':
      return { color: palette.accent.strong, backgroundColor: palette.accent.tint };
    case 'strong':
      return {
        color: palette.onStrong,
        backgroundColor: modeTone.strong,
        boxShadow: `0 6px 16px ${modeTone.strong}4D`,
      };
  }
}

/** Each key selects only the state that it draws, so a key press re-renders no other key. */
export function useKeyAppearance(key: Key): KeyAppearance {
  const { t } = useTranslation();
  const palette = usePalette();
  const { decimalSeparator } = useLocale().numberFormat;
  const mode = useCalculatorStore((state) => (key === '=' ? state.mode : 'Plain'));
  const openCount = useCalculatorStore((state) =>
    key === 'parenthesis' ? countOpenGroups(state.expression) : 0,
  );

  const namedKey = NAMED_KEYS[key];
  const colors = getKeyColors(namedKey?.emphasis ?? 'plain', palette, palette.modes[mode]);
  if (namedKey === undefined) {
    return { ...colors, testID: `key-${key}`, label: key, symbol: key, openCount };
  }
  return {
    ...colors,
    testID: `key-${namedKey.name}`,
    label: openCount > 0 ? t('keys.openParentheses', { openCount }) : t(`keys.${namedKey.name}`),
    symbol: key === '.' ? decimalSeparator : namedKey.symbol,
    openCount,
  };
}
