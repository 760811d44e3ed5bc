/**
 * A bottom sheet, shown for as long as it is mounted. iOS cannot present one modal while another is leaving,
 * so a sheet with several steps changes its content rather than handing over to another sheet.
 */
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COLUMN_WIDTH, radii, space } from '@/theme';

import { RoundButton } from './Buttons';
import { Copy } from './Copy';
import { Row } from './Layout';
import { Scroller } from './Scroller';

interface Props {
  title: string;
  onClose(): void;
  /** Takes all the height, for content that scrolls by itself. */
  tall?: boolean;
  children: ReactNode;
}

const RISE = { points: 40, milliseconds: 200 };

export function Sheet({ title, onClose, tall, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isStill = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isStill ? 0 : RISE.points));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE.milliseconds,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return rise.stop;
  }, [translateY]);

  const headroom = tall || width > height ? space.sm : height * 0.1;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          { paddingTop: insets.top + headroom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Copy role="heading" variant="title" grow numberOfLines={2}>
              {title}
            </Copy>
            <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
          </Row>
          {tall ? children : <Scroller>{children}</Scroller>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.sheet,
  },
  tall: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.topEdge,
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
