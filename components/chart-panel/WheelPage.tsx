/** The screen of every wheel: the wheel, its tabs of lists, the information card, and export. */
import { type ReactElement, type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { Term } from '@/components/help/HelpButton';
import { type PictureCaption, usePicture } from '@/components/picture/usePicture';
import type { HeaderProps } from '@/components/shell/Header';
import { StagePage } from '@/components/shell/StagePage';
import { Column, RoundButton, Scroller } from '@/components/ui';
import { Wheel } from '@/components/wheel/Wheel';
import { SelectionProvider, useSelection } from '@/contexts/selection';
import { useSettings } from '@/contexts/settings';
import type { Scene } from '@/core/wheel/layout';
import type { Selected } from '@/core/wheel/selection';
import { describeWheel, type NamedScene } from '@/i18n/describeScene';
import { COLUMN_WIDTH, space } from '@/theme';

import { type Facts, factsAbout } from './facts';
import { FactsCard } from './FactsCard';
import { SceneNotes } from './SceneNotes';
import { type WheelTab, WheelTabs } from './WheelTabs';

const SETTLE_MILLISECONDS = 80;

const NO_TERMS: Term[] = [];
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
  initialSelection?: Selected;
  /** Without a toolbar, Export is a button in the header. */
  toolbar?: (exportPicture: () => void) => ReactNode;
  /** Stays under the wheel while the lists scroll. */
  pinned?: ReactNode;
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
  pinned,
  children,
  terms = NO_TERMS,
  laterTerms = NO_TERMS,
  actions,
  title,
  subtitle,
  isTab,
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
  // The wheel is drawn first. The lists follow a single change at once, but wait while time is running.
  const settled = useDeferredValue(useDebounce(named, SETTLE_MILLISECONDS, { leading: true })[0]);
  const description = useMemo(() => describeWheel(settled), [settled]);
  const facts = useMemo(
    () =>
      selection &&
      (selection.kind === 'finding'
        ? findings?.get(selection.id)
        : factsAbout(selection, named, showSeconds)),
    [selection, findings, named, showSeconds],
  );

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
        header={{
          title,
          subtitle,
          isTab,
          terms: [...terms, ...WHEEL_TERMS, ...laterTerms],
          actions: headerActions,
        }}
        stage={(size) => (
          <Wheel scene={scene} highlight={facts?.highlight ?? null} size={size} description={description} />
        )}
      >
        {pinned && (
          <Column gap="xs" style={styles.pinned}>
            {pinned}
          </Column>
        )}
        <Column grow>
          <Scroller dense>
            <SceneNotes scene={settled} />
            {children}
            <WheelTabs scene={settled} tabs={tabs} />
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

const styles = StyleSheet.create({
  pinned: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
});
