import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyKey,
  EMPTY_EDITOR_STATE,
  getExactOperand,
  insertExpression,
  moveCaret,
  openExpression,
  setLeadingOperand,
  startsWithOperand,
  stepCaret,
  type EditorState,
  type EditResult,
} from '@/calc';
import type { HelperMode, Key, Mode } from '@/domain/calculator';
import { findLastFill, type HistoryEntry } from '@/domain/history';

import type { HistoryStore } from './historyStore';
import type { ToastStore } from './toastStore';

interface ReusedFill {
  entryId: string;
  operand: string;
}

export interface CalculatorState extends EditorState {
  mode: Mode;
  /** The tag that `lastResult` was saved with; a later chip changes only `mode`. */
  savedTag: Mode;
  /** Non-null only while the expression starts with the result of that Fill entry. */
  reusedFill: ReusedFill | null;
  /** Counts the presses of = that failed, so that the display can shake for each. */
  failureCount: number;
  pressKey(key: Key): void;
  toggleMode(mode: HelperMode): void;
  moveCaret(caretIndex: number): void;
  stepCaret(direction: -1 | 1): void;
  /** Inserts canonical text at the caret. */
  insertExpression(text: string): void;
  insertResult(entry: HistoryEntry): void;
  insertLastFill(): void;
  restoreEntry(entry: HistoryEntry): void;
}

export type CalculatorStore = StoreApi<CalculatorState>;

function createReusedFill(entry: HistoryEntry): ReusedFill {
  return { entryId: entry.id, operand: getExactOperand(entry) };
}

/** A new expression after = is not a reuse, even if its first operand has the same value. */
function retainReusedFill(previous: CalculatorState, expression: string): ReusedFill | null {
  const { reusedFill } = previous;
  const isNewExpression = previous.lastResult !== null && expression !== previous.expression;
  if (reusedFill === null || isNewExpression) return null;
  return startsWithOperand(expression, reusedFill.operand) ? reusedFill : null;
}

export function createCalculatorStore(
  history: HistoryStore,
  toast: ToastStore,
  onKeyPress: () => void,
): CalculatorStore {
  return createStore<CalculatorState>((set, get) => {
    function saveResult(): void {
      const { mode, expression, lastResult, reusedFill } = get();
      if (lastResult === null) return;
      const sourceEntryId = mode === 'Cost' && reusedFill !== null ? reusedFill.entryId : null;
      history.getState().addEntry({ tag: mode, expression, result: lastResult, sourceEntryId });
    }

    function commitEdit({ state, outcome }: EditResult): void {
      set((previous) => ({
        ...state,
        savedTag: outcome === 'evaluated' ? previous.mode : previous.savedTag,
        reusedFill: retainReusedFill(previous, state.expression),
        failureCount: previous.failureCount + (outcome === 'failed' ? 1 : 0),
      }));
      if (outcome === 'evaluated') saveResult();
      if (outcome === 'tooLong') toast.getState().showToast('expressionTooLong');
    }

    return {
      ...EMPTY_EDITOR_STATE,
      mode: 'Plain',
      savedTag: 'Plain',
      reusedFill: null,
      failureCount: 0,

      pressKey(key) {
        const edit = applyKey(get(), key);
        commitEdit(edit);
        const isOperatorKept =
          key === 'backspace' && edit.outcome === 'ignored' && edit.state.caretIndex > 0;
        if (isOperatorKept) toast.getState().showToast('operatorRequired');
        onKeyPress();
      },

      toggleMode: (mode) => set({ mode: get().mode === mode ? 'Plain' : mode }),
      moveCaret: (caretIndex) => set(moveCaret(get(), caretIndex)),
      stepCaret: (direction) => set(stepCaret(get(), direction)),
      insertExpression: (text) => commitEdit(insertExpression(get(), text)),
      insertResult: (entry) => commitEdit(insertExpression(get(), getExactOperand(entry))),

      insertLastFill() {
        const lastFill = findLastFill(history.getState().entries);
        if (lastFill === undefined) return;
        const reusedFill = createReusedFill(lastFill);
        const edit = setLeadingOperand(get(), reusedFill.operand);
        commitEdit(edit);
        if (edit.outcome !== 'tooLong') set({ reusedFill });
      },

      restoreEntry({ expression, tag, sourceEntryId }) {
        const sourceEntry = history.getState().entries.find(({ id }) => id === sourceEntryId);
        set({
          ...openExpression(expression),
          mode: tag,
          reusedFill: sourceEntry === undefined ? null : createReusedFill(sourceEntry),
        });
      },
    };
  });
}
