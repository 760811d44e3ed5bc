import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { familyOf } from '@/core/aspects/orbs';
import type { TransitHit } from '@/core/events/transits';
import { colors, radii } from '@/theme';

const HEIGHT = 12;
const DOT = 6;

/** A whole passage, from first entering the orb to last leaving it: a bar for each stretch in orb, a dot for each pass. */
export function PassageBar({ hit: { passage, jdUt, aspect } }: { hit: TransitHit }): ReactElement {
  const startJd = passage.inOrb[0].fromJd;
  const days = passage.inOrb[passage.inOrb.length - 1].toJd - startJd;
  const share = (length: number): DimensionValue => `${(100 * length) / days}%`;
  return (
    <View style={styles.frame}>
      <View style={styles.track} />
      {passage.inOrb.map(({ fromJd, toJd }, index) => (
        <View
          key={index}
          style={[
            styles.stretch,
            {
              left: share(fromJd - startJd),
              width: share(toJd - fromJd),
              backgroundColor: colors[familyOf(aspect)],
            },
          ]}
        />
      ))}
      {passage.exactJds.map((exactJd, index) => (
        <View
          key={index}
          style={[styles.pass, exactJd === jdUt && styles.thisPass, { left: share(exactJd - startJd) }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: HEIGHT, justifyContent: 'center' },
  track: { height: 1, backgroundColor: colors.topEdge },
  stretch: { position: 'absolute', height: DOT, borderRadius: radii.pill, opacity: 0.5 },
  pass: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    marginLeft: -DOT / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  thisPass: { width: HEIGHT, height: HEIGHT, marginLeft: -HEIGHT / 2, backgroundColor: colors.accent },
});
