import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { rowName, SelectableRow } from '@/components/chart-panel/SelectableRow';
import { Bar, Column, Copy, Glyph, Panel } from '@/components/ui';
import { space } from '@/theme';

import { findingId, type FindingGroup } from './findings';

export function FindingList({ groups }: { groups: FindingGroup[] }): ReactElement[] {
  return groups.map((group) => (
    <Panel key={group.label} flush label={group.label}>
      {group.findings.length === 0 && (
        <Copy tone="muted" style={styles.empty}>
          {group.empty}
        </Copy>
      )}
      {group.findings.map(({ symbol, title, value, bar }, index) => (
        <SelectableRow
          key={index}
          selection={{ kind: 'finding', id: findingId(group, index) }}
          label={value ? `${title}: ${value}` : title}
        >
          {symbol && <Glyph name={symbol} tone="accent" />}
          <Copy style={bar ? styles.barName : rowName}>{title}</Copy>
          {bar && (
            <Column grow>
              <Bar {...bar} />
            </Column>
          )}
          <Copy variant="figure" tone="secondary" style={styles.value}>
            {value}
          </Copy>
        </SelectableRow>
      ))}
    </Panel>
  ));
}

const styles = StyleSheet.create({
  empty: { padding: space.md },
  barName: { minWidth: 72 },
  value: { flexShrink: 1, minWidth: space.xl, textAlign: 'right' },
});
