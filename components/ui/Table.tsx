/** A table of figures whose first column stays put while the others scroll. Each column is as wide as its text. */
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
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

function ColumnView({ column, rowNames }: { column: TableColumn; rowNames?: TableCell[] }): ReactElement {
  return (
    <View style={rowNames && styles.figures}>
      <Copy
        variant="control"
        tone="secondary"
        numberOfLines={1}
        style={[styles.cell, rowNames && styles.right]}
      >
        {column.title}
      </Copy>
      {column.cells.map(({ text, content, marked }, row) => (
        <Copy
          key={row}
          variant="figure"
          tone={marked ? 'accent' : rowNames ? 'text' : 'muted'}
          numberOfLines={1}
          aria-label={rowNames && `${rowNames[row].text}, ${column.title}: ${text}`}
          style={[
            styles.cell,
            rowNames && styles.right,
            row % 2 === 0 && styles.striped,
            marked && styles.marked,
          ]}
        >
          {content ?? text}
        </Copy>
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
          {rest.slice(0, columnCount).map((column) => (
            <ColumnView key={column.title} column={column} rowNames={first.cells} />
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
