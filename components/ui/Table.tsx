/** A table of figures whose first column stays put while the others scroll. Each column is as wide as its text. */
import { Fragment, type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, space } from '@/theme';

import { Copy } from './Copy';
import { Panel } from './Panel';

export interface TableCell {
  /** What is spoken, and shown too unless there is `content`. */
  text: string;
  content?: ReactNode;
  marked?: boolean;
}

export interface TableColumn {
  title: string;
  cells: TableCell[];
}

/** These are drawn with the screen, and those off its edge a moment later. */
const FIRST_COLUMNS = 4;

/** A long table repeats its headings, so that one is always in view. */
const LONG_TABLE = { rows: 16, rowsPerHeading: 8 };

function ColumnView({
  column: { title, cells },
  rowNames,
}: {
  column: TableColumn;
  rowNames?: TableCell[];
}): ReactElement {
  const rowsPerHeading = cells.length > LONG_TABLE.rows ? LONG_TABLE.rowsPerHeading : Infinity;
  const cellStyle = [styles.cell, rowNames && styles.right];
  return (
    <View style={rowNames && styles.figures}>
      {cells.map(({ text, content, marked }, row) => (
        <Fragment key={row}>
          {row % rowsPerHeading === 0 && (
            <Copy
              aria-hidden={row > 0}
              variant="control"
              tone="secondary"
              numberOfLines={1}
              style={cellStyle}
            >
              {title}
            </Copy>
          )}
          <Copy
            variant="figure"
            tone={marked ? 'accent' : rowNames ? 'text' : 'muted'}
            numberOfLines={1}
            aria-label={rowNames && `${rowNames[row].text}, ${title}: ${text}`}
            style={[cellStyle, row % 2 === 0 && styles.striped, marked && styles.marked]}
          >
            {content ?? text}
          </Copy>
        </Fragment>
      ))}
    </View>
  );
}

export function Table({
  label,
  columns: [first, ...rest],
}: {
  label?: string;
  columns: TableColumn[];
}): ReactElement {
  const columnCount = useDeferredValue(Infinity, FIRST_COLUMNS);
  return (
    <Panel flush label={label}>
      <View style={styles.table}>
        <ColumnView column={first} />
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.figures}>
          {rest.slice(0, columnCount).map((column, index) => (
            <ColumnView key={index} column={column} rowNames={first.cells} />
          ))}
        </ScrollView>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  table: { flexDirection: 'row', paddingVertical: space.xs, marginHorizontal: -space.xs },
  figures: { flexGrow: 1 },
  cell: { flexGrow: 1, paddingHorizontal: space.md, paddingVertical: space.xs + 2 },
  right: { textAlign: 'right' },
  striped: { backgroundColor: colors.veil },
  marked: { backgroundColor: colors.accentWash },
});
