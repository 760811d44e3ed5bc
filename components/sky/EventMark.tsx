import type { ReactElement } from 'react';

import { Copy, Glyph, Row } from '@/components/ui';
import { elementOf } from '@/core/chart/zodiac';
import { isOneOf } from '@/core/collections';
import { QUARTERS, type SkyEvent } from '@/core/events/skyEvents';
import { t } from '@/i18n';

import { MoonDisc } from './MoonDisc';

const TONES = { ingress: 'text', 'station-retrograde': 'error', 'station-direct': 'success' } as const;

/** A phase as the Moon's disc, the Moon's ingress as the sign, and any other event as its body. */
export function EventMark({
  event: { kind, body, sign },
  size,
}: {
  event: SkyEvent;
  size: number;
}): ReactElement {
  if (isOneOf(QUARTERS, kind)) return <MoonDisc elongationDeg={90 * QUARTERS.indexOf(kind)} size={size} />;
  if (body === 'moon') return <Glyph name={sign} size={size} tone={elementOf(sign)} />;
  return (
    <Row gap="none">
      <Glyph name={body} size={size} tone={TONES[kind]} />
      {kind !== 'ingress' && (
        <Copy aria-hidden variant="tab" tone={TONES[kind]}>
          {t(`month.stationMarks.${kind}`)}
        </Copy>
      )}
    </Row>
  );
}
