/** Exports a wheel with one press: draws it at full size off the screen, captures it, saves it and shares it. */
import { type ReactNode, useState } from 'react';
import type { View } from 'react-native';

import { type Announcement, useAnnounce } from '@/contexts/announcements';
import { useServices } from '@/contexts/services';
import { useSettings } from '@/contexts/settings';
import { type Moment, unixSecondsOfMoment } from '@/core/records/chart';
import { shortened } from '@/core/records/fields';
import { fromClockSeconds } from '@/core/time/calendar';
import type { Scene } from '@/core/wheel/layout';
import { useFailureReport } from '@/hooks/useFailureReport';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeError, describeMoment, dotted } from '@/i18n/format';
import { printPalette, screenPalette } from '@/theme';

import { Picture, type PictureProps } from './Picture';

interface Subject extends Moment {
  name: string;
  /** In place of the moment's own. */
  lines?: string[];
}

const LONGEST_NAME_IN_FILE = 20;

function captionOf(subject: Subject): PictureProps['captions'][number] {
  const [when, where] = describeMoment(subject);
  const ut =
    subject.timeKnown && t('zone.result', { time: fromClockSeconds(unixSecondsOfMoment(subject)).time });
  return { name: subject.name, lines: subject.lines ?? [when, dotted(where, ut)] };
}

export interface PictureCaption {
  /** What kind of chart it is. This must hold no name or birth data. */
  kind: string;
  /** The inner ring's, then the outer ring's. All of it is left out when Settings says so. */
  subjects: Subject[];
}

export function usePicture(
  scene: Scene,
  { kind, subjects }: PictureCaption,
): { exportPicture(): void; pictureStage: ReactNode } {
  const { capturePicture, files } = useServices();
  const { darkPictures, birthDataInPictures } = useSettings();
  const announce = useAnnounce();
  const [picture, setPicture] = useState<PictureProps | null>(null);

  const task = useTask(async () => {
    announce({ kind: 'info', text: t('picture.drawing') });
    const shown = birthDataInPictures ? subjects : [];
    const captions = shown.map(captionOf);
    const names = shown.flatMap(({ name }) => (name === kind ? [] : shortened(name, LONGEST_NAME_IN_FILE)));
    const palette = darkPictures ? screenPalette : printPalette;
    const view = await new Promise<View>((onDrawn) =>
      setPicture({ scene, kind, captions, palette, onDrawn }),
    );
    const content = await capturePicture(view).finally(() => setPicture(null));

    const file = await files.writeTemporary({
      name: `${names.join(' ') || t('common.appName')} ${kind}`,
      extension: 'png',
      content,
    });
    const outcome = await file.saveToPhotos().then(
      (isSaved): Announcement =>
        isSaved
          ? { kind: 'success', text: t('picture.saved') }
          : { kind: 'warning', text: t('picture.denied') },
      (error: unknown): Announcement => ({
        kind: 'warning',
        text: t('picture.notSaved', { reason: describeError(error) }),
      }),
    );
    announce(outcome);
    await file.share();
  }, useFailureReport());

  return { exportPicture: task.run, pictureStage: picture && <Picture {...picture} /> };
}
