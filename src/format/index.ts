export { countDaysBefore, formatDate, formatTime } from './dateTime';
export { type ExpressionSegment, formatExpression, segmentExpression } from './expression';
export { formatClipboardText, formatNumber } from './number';
export { type NumberFormat, resolveNumberFormat } from './numberFormat';
export { parsePastedText, type PasteResult } from './paste';
