import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AspectGlyphs } from '@/components/chart-panel/AspectList';
import { Column, Copy, panelSurface, Row, Tappable } from '@/components/ui';
import type { TransitHit } from '@/core/events/transits';
import { fromIsoDate } from '@/core/time/calendar';
import { unixSecondsOf } from '@/core/time/instant';
import type { WallClock } from '@/core/time/stepping';
import { describeTransit } from '@/i18n/describeTransit';
import { formatDay, formatMonth } from '@/i18n/format';
import { colors, radii, space } from '@/theme';

import { PassageBar } from './PassageBar';

interface Props {
  hit: TransitHit;
  /** The hit before it in the list. The first of each month carries the month's heading. */
  previous: TransitHit | undefined;
  wall: WallClock;
  onOpen(hit: TransitHit): void;
}

export const HitRow = memo(function HitRow({ hit, previous, wall, onOpen }: Props): ReactElement {
  const { local, title, pass, orb, line } = describeTransit(hit, wall);
  const opensMonth =
    !previous || !wall.localAt(unixSecondsOf(previous)).date.startsWith(local.date.slice(0, 7));
  return (
    <>
      {opensMonth && (
        <Copy role="heading" aria-level={2} variant="capitals" tone="accent" style={styles.month}>
          {formatMonth(fromIsoDate(local.date))}
        </Copy>
      )}
      <Tappable aria-label={line} onPress={() => onOpen(hit)} style={styles.row}>
        <Column gap="none" style={styles.when}>
          <Copy variant="figure">{formatDay(local.date)}</Copy>
          <Copy variant="caption" tone="muted">
            {local.time.slice(0, 5)}
          </Copy>
          <View style={styles.dot} />
        </Column>
        <Column grow gap="xs" style={[panelSurface, styles.card]}>
          <Row>
            <Copy variant="control" grow>
              {title}
            </Copy>
            <AspectGlyphs isAcross aspect={{ bodyA: hit.natal, bodyB: hit.transiting, type: hit.aspect }} />
          </Row>
          <PassageBar hit={hit} />
          <Copy variant="caption" tone="muted">
            {orb}
          </Copy>
          {pass !== '' && (
            <Copy variant="caption" tone="secondary">
              {pass}
            </Copy>
          )}
        </Column>
      </Tappable>
    </>
  );
});

const styles = StyleSheet.create({
  month: { paddingTop: space.lg, paddingBottom: space.xs, paddingLeft: space.xs },
  row: { flexDirection: 'row', gap: space.md },
  when: {
    minWidth: 64,
    alignItems: 'flex-end',
    paddingTop: space.md,
    paddingRight: space.md,
    borderRightWidth: 1,
    borderColor: colors.topEdge,
  },
  dot: {
    position: 'absolute',
    top: 18,
    right: -4,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  card: {
    marginVertical: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
  },
});
