import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Copy, Glyph, Notice, Panel, PillButton } from '@/components/ui';
import { useSettings } from '@/contexts/settings';
import { type Aspect, orbBandOf } from '@/core/aspects/aspects';
import { familyOf } from '@/core/aspects/orbs';
import { groupBy } from '@/core/collections';
import { formatArc } from '@/core/text/figures';
import { selectAspect } from '@/core/wheel/selection';
import { aspectTitle, describeAspect, type NamedScene } from '@/i18n/describeScene';
import { dotted } from '@/i18n/format';

import { FIRST_ROWS, SelectableRow } from './SelectableRow';

/** Between two charts the outer point comes first, as it is spoken: transiting Saturn square natal Mars. */
export function AspectGlyphs({
  aspect: { bodyA, bodyB, type },
  isAcross,
}: {
  aspect: Pick<Aspect, 'bodyA' | 'bodyB' | 'type'>;
  isAcross: boolean;
}): ReactElement {
  return (
    <Copy aria-hidden>
      <Glyph name={isAcross ? bodyB : bodyA} size={16} tone={isAcross ? 'outerRing' : 'accent'} />{' '}
      <Glyph name={type} size={13} tone={familyOf(type)} />{' '}
      <Glyph name={isAcross ? bodyA : bodyB} size={16} tone="accent" />
    </Copy>
  );
}

function AspectEntry({ aspect, scene }: { aspect: Aspect; scene: NamedScene }): ReactElement {
  const { t } = useTranslation();
  const { showSeconds } = useSettings();
  const phase =
    aspect.applying === null ? '' : ` ${t(aspect.applying ? 'wheel.applyingMark' : 'wheel.separatingMark')}`;
  return (
    <SelectableRow selection={selectAspect(aspect)} label={describeAspect(aspect, scene, showSeconds)}>
      <AspectGlyphs aspect={aspect} isAcross={scene.outer !== undefined} />
      <Copy grow>{aspectTitle(aspect, { ...scene, ringNames: undefined })}</Copy>
      <Copy variant="figure" tone={aspect.applying === false ? 'muted' : 'text'}>
        {formatArc(aspect.orb, showSeconds) + phase}
      </Copy>
    </SelectableRow>
  );
}

/** With every point and aspect turned on, a bi-wheel has hundreds of contacts. The rest come on request. */
const MOST_ROWS = 80;

/** Tightest first. A bi-wheel's many contacts are grouped by orb. */
export function AspectList({ scene }: { scene: NamedScene }): ReactElement {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(MOST_ROWS);
  const shown = scene.aspects.slice(0, useDeferredValue(wanted, FIRST_ROWS));
  const [inner, outer] = scene.ringNames ?? [];
  if (shown.length === 0) return <Notice text={t('wheel.noAspects')} />;
  return (
    <>
      {[...groupBy(shown, (aspect) => scene.outer && orbBandOf(aspect))].map(([band, aspects]) => (
        <Panel
          key={band ?? 'all'}
          flush
          label={band && dotted(t(`wheel.bands.${band}`), t('wheel.toward', { inner, outer }))}
        >
          {aspects.map((aspect, index) => (
            <AspectEntry key={index} aspect={aspect} scene={scene} />
          ))}
        </Panel>
      ))}
      {scene.aspects.length > wanted && (
        <PillButton
          kind="secondary"
          label={t('wheel.allAspects', { count: scene.aspects.length })}
          onPress={() => setWanted(Infinity)}
        />
      )}
    </>
  );
}
