/** Two people: their synastry, or their composite. Both are cast with the houses and zodiac of the chart that was opened. */
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AspectGrid } from '@/components/aspects/AspectGrid';
import { ChartBrowser } from '@/components/chart-list/ChartBrowser';
import { ChartCard } from '@/components/chart-list/ChartCard';
import { WheelPage } from '@/components/chart-panel/WheelPage';
import type { WheelTab } from '@/components/chart-panel/WheelTabs';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { Page } from '@/components/shell/Page';
import { Copy, Notice, RoundButton, Segments } from '@/components/ui';
import type { Chart } from '@/core/records/chart';
import { shortened } from '@/core/records/fields';
import { compositeChart } from '@/core/techniques/composite';
import type { Scene } from '@/core/wheel/layout';
import { useCast, useScene } from '@/hooks/useCasting';

import { HouseOverlays } from './HouseOverlays';
import { PartnersHeader } from './PartnersHeader';

const KINDS = ['synastry', 'composite'] as const;
const LONGEST_RING_NAME = 20;

function FittedGrid({ scene, axes }: { scene: Scene; axes: string }): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Copy variant="caption" tone="muted" centred>
        {axes}
      </Copy>
      {width > 0 && <AspectGrid scene={scene} width={width} />}
    </View>
  );
}

function Pair({
  chart,
  partner,
  onChange,
}: ChartScreenProps & { partner: Chart; onChange(): void }): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<(typeof KINDS)[number]>('synastry');
  const [isSwapped, setSwapped] = useState(false);
  const [first, second] = isSwapped ? [partner, chart] : [chart, partner];
  const inner = useCast(first, chart);
  const outer = useCast(second, chart);
  const composite = useMemo(() => compositeChart(inner, outer), [inner, outer]);
  const isSynastry = kind === 'synastry';
  const scene = useScene(isSynastry ? inner : composite, isSynastry ? outer : undefined, { isStill: true });

  const names = [first, second].map(({ name }) => shortened(name, LONGEST_RING_NAME));
  const synastryTabs: WheelTab[] = [
    'aspects',
    {
      label: t('partners.grid'),
      content: <FittedGrid scene={scene} axes={t('grid.axes', { inner: names[0], outer: names[1] })} />,
    },
    { label: t('partners.overlays'), content: <HouseOverlays inner={inner} outer={outer} names={names} /> },
    'positions',
  ];
  return (
    <WheelPage
      title={t(`partners.${kind}`)}
      subtitle={`${first.name} & ${second.name}`}
      terms={['synastry', 'overlay', 'composite', 'grid', 'biWheel']}
      actions={
        <RoundButton bare icon="users" tone="accent" label={t('partners.change')} onPress={onChange} />
      }
      scene={scene}
      innerName={names[0]}
      outerName={names[1]}
      tabs={isSynastry ? synastryTabs : undefined}
      picture={{ kind: t(`partners.${kind}`), subjects: [first, second] }}
    >
      <PartnersHeader first={first} second={second} onSwap={() => setSwapped(!isSwapped)} />
      <Segments
        label={t('partners.title')}
        options={KINDS}
        value={kind}
        labelOf={(option) => t(`partners.${option}`)}
        onChange={setKind}
      />
      {!(first.timeKnown && second.timeKnown) && <Notice text={t('unknownTime.partners')} />}
    </WheelPage>
  );
}

export function PartnersScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const [partner, setPartner] = useState<Chart | null>(null);
  if (partner) return <Pair chart={chart} partner={partner} onChange={() => setPartner(null)} />;
  return (
    <Page title={t('partners.choose')} subtitle={t('partners.chooseFor', { name: chart.name })}>
      <ChartBrowser card={(other) => <ChartCard chart={other} onPress={() => setPartner(other)} />} />
    </Page>
  );
}
