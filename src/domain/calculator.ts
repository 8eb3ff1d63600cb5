export const HELPER_MODES = ['Fill', 'Range', 'Cost'] as const;
export const MODES = ['Plain', ...HELPER_MODES] as const;

export type HelperMode = (typeof HELPER_MODES)[number];

/** Selects the hint and the tag of the next history entry. It never affects arithmetic. */
export type Mode = (typeof MODES)[number];

export type Digit = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9';
export type Operator = '+' | '-' | '*' | '/';
export type Key = Digit | Operator | '.' | '%' | '=' | 'parenthesis' | 'backspace' | 'clear';

export type CalculationError = 'divByZero' | 'syntax' | 'overflow';

/** Counted in canonical characters, so group separators do not count. */
export const MAX_EXPRESSION_LENGTH = 120;
