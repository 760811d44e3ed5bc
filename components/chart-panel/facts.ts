/** What the information card says about each kind of selection. */
import type { Aspect } from '@/core/aspects/aspects';
import { ASPECT_ANGLES_DEG } from '@/core/aspects/orbs';
import { positionOf, withDeclination } from '@/core/chart/computedChart';
import { isLocalPoint } from '@/core/chart/points';
import { houseArc } from '@/core/houses/placement';
import { separationDeg } from '@/core/math/angles';
import { formatArc, formatSignedArc } from '@/core/text/figures';
import { chartsOf } from '@/core/wheel/layout';
import type { SymbolName } from '@/core/wheel/marks';
import {
  endsOf,
  type Highlight,
  highlightOf,
  includesPoint,
  type RingPoint,
  selectAspect,
  type Selected,
  selectPoint,
} from '@/core/wheel/selection';
import { t } from '@/i18n';
import { aspectTitle, type NamedScene, nameInScene, orbWords, placementWords } from '@/i18n/describeScene';
import { describeSign, dotted, formatPosition, pointName } from '@/i18n/format';

export interface Facts {
  symbol?: SymbolName;
  title: string;
  /** The first is the main fact. */
  lines: string[];
  highlight: Highlight;
  related?: { label: string; glyph: SymbolName; selection: Selected }[];
}

type Words = Omit<Facts, 'highlight'>;

function pointFacts(point: RingPoint, scene: NamedScene, aspects: Aspect[], withSeconds: boolean): Words {
  const chart = chartsOf(scene)[point.ring];
  const position = withDeclination(positionOf(chart, point.body), chart);
  const figure = (name: 'latitude' | 'declination'): string =>
    t(`facts.${name}`, { value: formatSignedArc(position[name], withSeconds) });
  const speed = t(chart.isProgressed ? 'facts.yearlySpeed' : 'facts.speed', {
    value: formatSignedArc(position.speed, true),
  });
  const isBody = !isLocalPoint(point.body);
  return {
    symbol: point.body,
    title: nameInScene(point, scene),
    lines: [
      dotted(...placementWords(position, scene, true)),
      dotted(isBody && position.speed !== 0 && speed, isBody && figure('latitude'), figure('declination')),
    ],
    related: aspects.map((aspect) => {
      const [a, b] = endsOf(aspect, scene);
      const other = includesPoint([a], point) ? b : a;
      return {
        label: `${t(`aspects.${aspect.type}.verb`)} ${pointName(other.body)}`,
        glyph: aspect.type,
        selection: selectAspect(aspect),
      };
    }),
  };
}

function aspectFacts(aspect: Aspect, scene: NamedScene, withSeconds: boolean): Words {
  const [a, b] = endsOf(aspect, scene).map(
    ({ ring, body }) => positionOf(chartsOf(scene)[ring], body).longitude,
  );
  const arithmetic = t('facts.aspect', {
    apart: formatArc(separationDeg(a, b), withSeconds),
    angle: ASPECT_ANGLES_DEG[aspect.type],
    allowed: aspect.allowedOrb,
  });
  return {
    symbol: aspect.type,
    title: aspectTitle(aspect, scene),
    lines: [dotted(...orbWords(aspect, withSeconds)), arithmetic],
  };
}

function wordsFor(
  selection: Selected,
  scene: NamedScene,
  { aspects = [] }: Highlight,
  withSeconds: boolean,
): Words | null {
  const { houses } = scene.inner;
  if (selection.kind === 'point') return pointFacts(selection, scene, aspects, withSeconds);
  if (selection.kind === 'aspect') return aspectFacts(aspects[0], scene, withSeconds);
  if (selection.kind === 'sign')
    return {
      symbol: selection.sign,
      title: t(`signs.${selection.sign}`),
      lines: [describeSign(selection.sign)],
    };
  if (selection.kind !== 'house' || !houses) return null;
  const { house } = selection;
  const size = formatArc(houseArc(house, houses.cusps).widthDeg);
  return {
    title: t('wheel.house', { house }),
    lines: [t('facts.house', { cusp: formatPosition(houses.cusps[house - 1], true), size })],
  };
}

export function factsAbout(selection: Selected, scene: NamedScene, withSeconds: boolean): Facts | null {
  const highlight = highlightOf(selection, scene);
  const words = highlight && wordsFor(selection, scene, highlight, withSeconds);
  if (!highlight || !words) return null;
  const related = highlight.points.map((point) => ({
    label: nameInScene(point, scene),
    glyph: point.body,
    selection: selectPoint(point.ring, point.body),
  }));
  return { highlight, related, ...words };
}
