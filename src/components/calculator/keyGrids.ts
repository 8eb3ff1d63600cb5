import type { Key } from '@/domain/calculator';

export interface KeyGrid {
  columnCount: number;
  rows: readonly (readonly Key[])[];
}

export const TALL_GRID: KeyGrid = {
  columnCount: 4,
  rows: [
    ['clear', 'parenthesis', '%', '/'],
    ['7', '8', '9', '*'],
    ['4', '5', '6', '-'],
    ['1', '2', '3', '+'],
    ['0', '.', 'backspace', '='],
  ],
};

export const SHORT_GRID: KeyGrid = {
  columnCount: 5,
  rows: [
    ['7', '8', '9', '/', 'clear'],
    ['4', '5', '6', '*', 'parenthesis'],
    ['1', '2', '3', '-', '%'],
    ['0', '.', 'backspace', '+', '='],
  ],
};
