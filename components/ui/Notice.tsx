/** A message in the flow of a screen, with the actions that answer it. */
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, space } from '@/theme';

import type { Action } from './Buttons';
import { Chip } from './Chip';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const KINDS = {
  info: { icon: 'info', tone: 'secondary' },
  warning: { icon: 'alert-triangle', tone: 'accent' },
  error: { icon: 'alert-circle', tone: 'error' },
  success: { icon: 'check-circle', tone: 'success' },
} as const;

export interface NoticeProps {
  kind?: keyof typeof KINDS;
  text: string;
  actions?: Action[];
  /** Buttons at the end of the line. */
  children?: ReactNode;
}

export function Notice({ kind = 'info', text, actions = [], children }: NoticeProps): ReactElement {
  const { icon, tone } = KINDS[kind];
  return (
    <Column gap="sm" style={[styles.notice, { backgroundColor: colors[`${tone}Wash`] }]}>
      <Row>
        <Icon name={icon} size={16} tone={tone} />
        <Copy grow role={kind === 'error' ? 'alert' : undefined} aria-live="polite">
          {text}
        </Copy>
        {children}
      </Row>
      {actions.length > 0 && (
        <Row wrap>
          {actions.map((action) => (
            <Chip key={action.label} {...action} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radii.lg },
});
