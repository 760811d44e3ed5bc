/** The screen of every wheel: the wheel, its tabs of lists, the information card, and export. */
import {
  type ComponentType,
  memo,
  type ReactElement,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import type { Term } from '@/components/help/HelpButton';
import { type PictureCaption, usePicture } from '@/components/picture/usePicture';
import type { HeaderProps } from '@/components/shell/Header';
import { StagePage } from '@/components/shell/StagePage';
import { Column, RoundButton, Scroller, Segments } from '@/components/ui';
import { Wheel } from '@/components/wheel/Wheel';
import { SelectionProvider, useSelection } from '@/contexts/selection';
import { useSettings } from '@/contexts/settings';
import { chartsOf, type Scene } from '@/core/wheel/layout';
import type { Selection } from '@/core/wheel/selection';
import { describeWheel, type NamedScene } from '@/i18n/describeScene';

import { AspectList } from './AspectList';
import { type Facts, factsAbout } from './facts';
import { FactsCard } from './FactsCard';
import { HouseList } from './HouseList';
import { PositionList } from './PositionList';
import { SceneNotes } from './SceneNotes';

const LISTS = {
  positions: memo(PositionList),
  houses: memo(HouseList),
  aspects: memo(AspectList),
} satisfies Record<string, ComponentType<{ scene: NamedScene }>>;

/** One of the standard lists, or a screen's own content under its own label. */
export type WheelTab = keyof typeof LISTS | { label: string; content: ReactNode };

const WHEEL_TERMS: Term[] = [
  'wheel',
  'position',
  'retrograde',
  'ascendant',
  'midheaven',
  'house',
  'aspect',
  'orb',
  'applying',
  'zodiac',
  'ayanamsa',
  'latitude',
  'declination',
];

interface Props extends HeaderProps {
  scene: Scene;
  /** Whose the rings of a bi-wheel are. */
  innerName?: string;
  outerName?: string;
  picture: PictureCaption;
  /** Terms that the help sheet lists after the wheel's own. */
  laterTerms?: Term[];
  tabs?: WheelTab[];
  /** By id, what each of a study screen's findings says and lights. */
  findings?: Map<string, Facts>;
  initialSelection?: Selection;
  /** Without a toolbar, Export is a button in the header. */
  toolbar?: (exportPicture: () => void) => ReactNode;
  /** Controls and notices, above the tabs. */
  children?: ReactNode;
}

function WheelPageBody({
  scene,
  innerName,
  outerName,
  picture,
  tabs,
  findings,
  toolbar,
  children,
  terms = [],
  laterTerms = [],
  actions,
  ...header
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showSeconds } = useSettings();
  const { selection } = useSelection();
  const { exportPicture, pictureStage } = usePicture(scene, picture);

  const named = useMemo(
    (): NamedScene => ({
      ...scene,
      ringNames: scene.outer && [innerName ?? t('wheel.natal'), outerName ?? ''],
    }),
    [scene, innerName, outerName, t],
  );
  // While time runs, the wheel is drawn first and the lists follow when there is a moment to spare.
  const settled = useDeferredValue(named);
  const description = useMemo(() => describeWheel(settled), [settled]);
  const facts = useMemo(
    () =>
      selection &&
      (selection.kind === 'finding'
        ? findings?.get(selection.id)
        : factsAbout(selection, named, showSeconds)),
    [selection, findings, named, showSeconds],
  );

  const hasHouses = chartsOf(scene).some(({ houses }) => houses);
  const standard: WheelTab[] = scene.outer
    ? ['aspects', 'positions', 'houses']
    : ['positions', 'houses', 'aspects'];
  const panes = (tabs ?? standard).flatMap((tab) => {
    if (typeof tab !== 'string') return tab;
    const List = LISTS[tab];
    return tab === 'houses' && !hasHouses
      ? []
      : { label: t(`wheel.tabs.${tab}`), content: <List scene={settled} /> };
  });
  const [chosenLabel, setChosenLabel] = useState('');
  const pane = panes.find(({ label }) => label === chosenLabel) ?? panes[0];

  const headerActions = (
    <>
      {actions}
      {!toolbar && (
        <RoundButton
          bare
          icon="share"
          tone="accent"
          label={t('chart.toolbar.export')}
          onPress={() => exportPicture()}
        />
      )}
    </>
  );
  return (
    <>
      <StagePage
        header={{ ...header, terms: [...terms, ...WHEEL_TERMS, ...laterTerms], actions: headerActions }}
        stage={(size) => (
          <Wheel scene={scene} highlight={facts?.highlight ?? null} size={size} description={description} />
        )}
      >
        <Column grow>
          <Scroller dense>
            <SceneNotes scene={named} />
            {children}
            <Segments
              quiet
              label={t('wheel.tabs.label')}
              options={panes.map(({ label }) => label)}
              value={pane.label}
              labelOf={String}
              onChange={setChosenLabel}
            />
            {pane.content}
          </Scroller>
        </Column>
        {facts && <FactsCard facts={facts} />}
        {toolbar?.(exportPicture)}
      </StagePage>
      {pictureStage}
    </>
  );
}

export function WheelPage({ initialSelection, ...props }: Props): ReactElement {
  return (
    <SelectionProvider initial={initialSelection}>
      <WheelPageBody {...props} />
    </SelectionProvider>
  );
}
