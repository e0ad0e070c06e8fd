import { View } from 'react-native';
import { spellOutUnits } from '../../lib/format/rupees';
import { RADII, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/ThemeContext';
import { AppText, type AppTextProps, Caption } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Column, Row, SpreadRow } from '../shared/Flex';
import { ValueText } from '../shared/ValueText';
import {
  COLUMN_GAP,
  type GridLayout,
  TABLE_PADDING,
  type TableCell,
  type TableColumn,
  type TableContent,
  type TableRow,
} from './tableLayout';

interface TableProps {
  content: TableContent;
  grid: GridLayout | null;
}

function CellText({ cell, ...textProps }: AppTextProps & { cell: TableCell }) {
  return (
    <ValueText
      color={cell.color}
      weight={cell.isEmphasized ? 'semibold' : 'regular'}
      {...textProps}
    >
      {cell.text}
    </ValueText>
  );
}

function GridRow({ row, grid }: { row: TableRow; grid: GridLayout }) {
  const styles = useStyles();
  const { fontSize, labelWidth, columnFlexes } = grid;
  return (
    <>
      <Row style={styles.cells}>
        <Caption style={{ fontSize, width: labelWidth }}>{row.label}</Caption>
        {row.cells.map((cell, index) => (
          <CellText
            key={index}
            cell={cell}
            align="right"
            style={{ fontSize, flex: columnFlexes[index] }}
          />
        ))}
      </Row>
      {row.badgeLabel && (
        <View style={styles.trailing}>
          <Badge label={row.badgeLabel} tone="milestone" icon="star" />
        </View>
      )}
    </>
  );
}

function StackedRow({ row, columns }: { row: TableRow; columns: TableColumn[] }) {
  return (
    <>
      <SpreadRow>
        <AppText weight="semibold" color="headingText">
          {row.fullLabel ?? row.label}
        </AppText>
        {row.badgeLabel && <Badge label={row.badgeLabel} tone="milestone" icon="star" />}
      </SpreadRow>
      {row.cells.map((cell, index) => (
        <SpreadRow key={index}>
          <AppText variant="small" color="captionText">
            {columns[index]?.title}
          </AppText>
          <CellText cell={cell} />
        </SpreadRow>
      ))}
    </>
  );
}

/** The top of the table's card. It is separate from the body so that it can stick. */
export function TableHeader({ content, grid }: TableProps) {
  const styles = useStyles();
  if (!grid) return null;
  const fontSize = grid.fontSize - 0.5;

  return (
    <Row style={[styles.header, styles.cells]}>
      <Caption weight="semibold" style={{ fontSize, width: grid.labelWidth }}>
        {content.labelTitle}
      </Caption>
      {content.columns.map(({ title, marker }, index) => (
        <Column key={index} gap="xxs" style={[styles.trailing, { flex: grid.columnFlexes[index] }]}>
          {marker}
          <Caption
            weight="semibold"
            color="secondaryText"
            align="right"
            style={[styles.title, { fontSize }, marker !== undefined && styles.wrappingTitle]}
          >
            {title}
          </Caption>
        </Column>
      ))}
    </Row>
  );
}

function describeRow(row: TableRow, columns: TableColumn[]): string {
  const parts = row.cells.map(({ text }, index) => `${columns[index]?.title} ${text}`);
  if (row.badgeLabel) parts.push(row.badgeLabel);
  return spellOutUnits(`${row.fullLabel ?? row.label}: ${parts.join(', ')}`);
}

export function TableBody({ content: { rows, columns }, grid }: TableProps) {
  const styles = useStyles();
  return (
    <View style={[styles.body, !grid && styles.bodyWithoutHeader]}>
      {rows.map((row, index) => (
        <View
          key={row.label}
          accessible
          accessibilityLabel={describeRow(row, columns)}
          style={[styles.row, index > 0 && styles.dividedRow]}
        >
          {grid ? <GridRow row={row} grid={grid} /> : <StackedRow row={row} columns={columns} />}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const frame = {
    paddingHorizontal: TABLE_PADDING,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  };
  const topCorners = { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card };
  return {
    header: { ...frame, ...topCorners, alignItems: 'flex-start', paddingVertical: SPACING.sm },
    body: {
      ...frame,
      borderTopWidth: 0,
      borderBottomLeftRadius: RADII.card,
      borderBottomRightRadius: RADII.card,
    },
    bodyWithoutHeader: { ...topCorners, borderTopWidth: 1 },
    row: { gap: SPACING.xxs, paddingVertical: 14 },
    dividedRow: { borderTopWidth: 1, borderColor: colors.outline },
    cells: { gap: COLUMN_GAP },
    trailing: { alignItems: 'flex-end' },
    title: { maxWidth: '100%' },
    wrappingTitle: { paddingLeft: SPACING.xxs },
  };
});
