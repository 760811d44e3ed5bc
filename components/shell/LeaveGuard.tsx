import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation, Sheet } from '@/components/ui';

interface Props {
  isActive: boolean;
  /** Set once the work is saved, so that the screen can leave before it has drawn again. */
  isSaved?: RefObject<boolean>;
}

/** Asks before typed work is lost, whether by a button, a swipe or Android's back key. */
export function LeaveGuard({ isActive, isSaved }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) =>
    isSaved?.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );
  const stay = (): void => setLeaving(null);
  return (
    leaving && (
      <Sheet title={t('leave.title')} onClose={stay}>
        <Confirmation
          text={t('leave.text')}
          confirm={{ label: t('leave.discard'), onPress: () => navigation.dispatch(leaving) }}
          cancelLabel={t('leave.stay')}
          onClose={stay}
        />
      </Sheet>
    )
  );
}
