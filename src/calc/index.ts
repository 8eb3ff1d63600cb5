export { moveCaret, stepCaret } from './caret';
export { applyKey, type EditResult, insertExpression, setLeadingOperand } from './editor';
export { type EditorState, EMPTY_EDITOR_STATE, openExpression } from './editorState';
export { evaluateExpression } from './evaluator';
export { getExactOperand } from './exactOperand';
export { countOpenGroups, isSingleDivision, startsWithOperand } from './structure';
export { startsWithBinaryOperator } from './textEdits';
export { type Token, tokenize } from './tokenizer';
