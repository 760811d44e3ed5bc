import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AspectList } from '@/components/chart-panel/AspectList';
import { factsAbout } from '@/components/chart-panel/facts';
import { FactsCard } from '@/components/chart-panel/FactsCard';
import type { ChartScreenProps } from '@/components/shell/ChartGate';
import { StagePage } from '@/components/shell/StagePage';
import { Column, Notice, Scroller } from '@/components/ui';
import { SelectionProvider, useSelection } from '@/contexts/selection';
import { useSettings } from '@/contexts/settings';
import type { Scene } from '@/core/wheel/layout';
import { useCast, useScene } from '@/hooks/useCasting';

import { AspectGrid } from './AspectGrid';
import { AspectLegend } from './AspectLegend';

function SelectedFacts({ scene }: { scene: Scene }): ReactElement | null {
  const { selection } = useSelection();
  const { showSeconds } = useSettings();
  const facts = selection && factsAbout(selection, scene, showSeconds);
  return facts && <FactsCard facts={facts} />;
}

export function AspectTableScreen({ chart }: ChartScreenProps): ReactElement {
  const { t } = useTranslation();
  const scene = useScene(useCast(chart, chart));
  return (
    <SelectionProvider>
      <StagePage
        header={{
          title: t('grid.title'),
          subtitle: chart.name,
          terms: ['grid', 'aspect', 'orb', 'applying'],
        }}
        stage={(size) => (
          <ScrollView tabIndex={0} style={{ flexGrow: 0, width: size, height: size }}>
            <AspectGrid scene={scene} width={size} />
          </ScrollView>
        )}
      >
        <Column grow>
          <Scroller dense>
            <AspectLegend />
            {!chart.timeKnown && <Notice text={t('unknownTime.aspects')} />}
            <AspectList scene={scene} />
          </Scroller>
        </Column>
        <SelectedFacts scene={scene} />
      </StagePage>
    </SelectionProvider>
  );
}
