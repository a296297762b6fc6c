import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { size, space } from '@/constants/theme';

/** Sits above the scrolling task, so it stays in view through the rework. */
export function QaComment({ comment }: { comment: string }): ReactElement {
  return (
    <ScrollView tabIndex={0} style={styles.pinned} contentContainerStyle={styles.content}>
      <Notice tone="failed" title="Sent back by QA" message={comment} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pinned: { flexGrow: 0, maxHeight: '25%', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  content: { paddingHorizontal: space.lg, paddingTop: space.md },
});
