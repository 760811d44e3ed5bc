/** Shows the latest announcement above the bottom bar. An error or a warning stays until it is dismissed. */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice, PillButton, RoundButton } from '@/components/ui';
import { AnnounceContext, type Announcement } from '@/contexts/announcements';
import { colors, radii, space } from '@/theme';

const SHOWN_MILLISECONDS = { plain: 6000, withAction: 20_000 };
const ABOVE_BAR = 68;

export function Announcer({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState<Announcement | null>(null);

  useEffect(() => {
    if (!shown) return;
    AccessibilityInfo.announceForAccessibility(shown.text);
    if (shown.kind === 'error' || shown.kind === 'warning') return;
    const timer = setTimeout(() => setShown(null), SHOWN_MILLISECONDS[shown.action ? 'withAction' : 'plain']);
    return () => clearTimeout(timer);
  }, [shown]);

  const act = (): void => {
    setShown(null);
    shown?.action?.onPress();
  };
  return (
    <AnnounceContext value={setShown}>
      {children}
      {shown && (
        <View
          style={[
            styles.frame,
            { bottom: insets.bottom + ABOVE_BAR, right: insets.right, left: insets.left },
          ]}
        >
          <View style={styles.card}>
            <Notice kind={shown.kind} text={shown.text}>
              {shown.action && <PillButton kind="plain" label={shown.action.label} onPress={act} />}
              <RoundButton
                bare
                icon="x"
                tone="muted"
                label={t('common.dismiss')}
                onPress={() => setShown(null)}
              />
            </Notice>
          </View>
        </View>
      )}
    </AnnounceContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.topEdge,
    backgroundColor: colors.sheet,
  },
});
