import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { grounds } from '@/constants/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Hairline, Row } from './Layout';

export interface Fact {
  icon: LucideIcon;
  label: string;
  /** A fact with no value is left out. */
  value: string | null | undefined;
}

export function Facts({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <Card>
      {facts
        .filter(({ value }) => value)
        .map(({ icon: Icon, label, value }, index) => (
          <Fragment key={label}>
            {index > 0 && <Hairline />}
            <Row>
              <Icon aria-hidden size={16} color={grounds.dark.muted} />
              <AppText variant="caption" ink="muted" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="strong" selectable style={styles.value}>
                {value}
              </AppText>
            </Row>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 0 }, value: { flex: 1, textAlign: 'right' } });
