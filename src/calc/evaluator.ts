import type { CalculationError } from '@/domain/calculator';

import { computeExactValue } from './parser';
import { roundRational } from './rounding';

type Evaluation = { ok: true; result: string } | { ok: false; error: CalculationError };

/**
 * Evaluates a canonical expression exactly and rounds once. `result` is canonical too, as in
 * "13.6842105263" or "-1.5e15". Never throws.
 */
export function evaluateExpression(expression: string): Evaluation {
  const evaluation = computeExactValue(expression);
  if (!evaluation.ok) return evaluation;
  const result = roundRational(evaluation.value);
  return result === null ? { ok: false, error: 'overflow' } : { ok: true, result };
}
