/** Sets the moment or the place of a transit, a return or the sky, with the same fields as Chart Entry. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton, Sheet } from '@/components/ui';
import { followingDraft, placeOnlyDraft } from '@/core/entry/momentDraft';
import type { Moment } from '@/core/records/chart';
import type { Site } from '@/core/records/place';
import { chosenSite } from '@/core/zones/site';
import { type MomentForm, useMomentForm } from '@/hooks/useMomentForm';
import { useNowSeconds } from '@/hooks/useTimeAndPlace';
import { useZones } from '@/hooks/useZones';

import { PlaceFields } from './PlaceFields';
import { UnfinishedNotice } from './UnfinishedNotice';
import { WhenFields } from './WhenFields';
import { ZoneFields } from './ZoneFields';

interface Props<Value> {
  onApply(value: Value): void;
  onClose(): void;
}

function FormSheet({
  form,
  withTime,
  onApply,
  onClose,
}: Props<Moment> & { form: MomentForm; withTime: boolean }): ReactElement {
  const { t } = useTranslation();
  const apply = (): void => {
    form.attempt();
    if (!form.reading.moment) return;
    onApply(form.reading.moment);
    onClose();
  };
  return (
    <Sheet title={t(withTime ? 'stepper.setMoment' : 'stepper.setPlace')} onClose={onClose}>
      {withTime && <WhenFields form={form} />}
      <PlaceFields form={form} />
      <ZoneFields form={form} withTime={withTime} />
      <UnfinishedNotice form={form} />
      <PillButton label={t('common.apply')} onPress={apply} />
    </Sheet>
  );
}

export function MomentSheet({ moment, ...props }: Props<Moment> & { moment: Moment }): ReactElement {
  return <FormSheet {...props} withTime form={useMomentForm(() => followingDraft(moment))} />;
}

export function SiteSheet({ onApply, onClose }: Props<Site>): ReactElement {
  const zones = useZones();
  const nowSeconds = useNowSeconds();
  const form = useMomentForm(() => placeOnlyDraft(nowSeconds()));
  return (
    <FormSheet
      withTime={false}
      form={form}
      onApply={(moment) => onApply(chosenSite(zones, moment))}
      onClose={onClose}
    />
  );
}
