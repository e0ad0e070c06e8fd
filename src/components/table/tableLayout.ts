import type { ReactNode } from 'react';
import { useLayout } from '../../hooks/useLayout';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { estimateWidthInEm, TEXT_VARIANTS } from '../../theme/typography';

export const TABLE_PADDING = SPACING.sm;
export const COLUMN_GAP = 6;
const MIN_FONT_SIZE = 11;

export interface TableColumn {
  title: string;
  /** Drawn with the title. A column that has one wraps its title instead of widening for it. */
  marker?: ReactNode;
}

export interface TableCell {
  text: string;
  color?: ColorName;
  isEmphasized?: boolean;
}

export interface TableRow {
  label: string;
  /** Replaces `label` in a stacked row and for screen readers. */
  fullLabel?: string;
  cells: TableCell[];
  badgeLabel?: string;
}

export interface TableContent {
  labelTitle: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface GridLayout {
  fontSize: number;
  labelWidth: number;
  /** Each column's share of the width beside the labels. */
  columnFlexes: number[];
}

function getMaxWidthInEm(texts: string[]): number {
  return Math.max(...texts.map(estimateWidthInEm));
}

/** The grid that fits every figure on one line, or null if the rows have to be stacked. */
export function useGridLayout(
  { labelTitle, columns, rows }: TableContent,
  tableWidth: number,
): GridLayout | null {
  const { fontScale } = useLayout();
  const labelEm = getMaxWidthInEm([labelTitle, ...rows.map(({ label }) => label)]);
  const columnFlexes = columns.map(({ title, marker }, index) =>
    getMaxWidthInEm([marker ? '' : title, ...rows.map(({ cells }) => cells[index]?.text ?? '')]),
  );

  let totalEm = labelEm;
  for (const columnEm of columnFlexes) totalEm += columnEm;
  const textWidth = tableWidth - 2 * (TABLE_PADDING + 1) - COLUMN_GAP * columns.length;
  const fontSize = Math.min(TEXT_VARIANTS.small.fontSize, textWidth / totalEm / fontScale);

  if (fontSize < MIN_FONT_SIZE) return null;
  return { fontSize, labelWidth: labelEm * fontSize * fontScale, columnFlexes };
}
