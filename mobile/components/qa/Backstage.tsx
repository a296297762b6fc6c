import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export interface BackstageProps {
  hidden: boolean;
  children: ReactNode;
}

/** Fills its parent. While hidden it is still laid out and loads its photos, so showing it costs only a paint. */
export function Backstage({ hidden, children }: BackstageProps): ReactElement {
  return (
    <View aria-hidden={hidden} collapsable={false} style={[StyleSheet.absoluteFill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
