import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';

const KEEP_TOP = { disabled: true };

/** A long list of cards, for a Screen with `scroll={false}`. */
export function CardList<Item>(props: FlashListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // A new first row, such as a rejection, should push into view.
      maintainVisibleContentPosition={KEEP_TOP}
      contentContainerStyle={{ padding: space.lg, paddingBottom: space.lg + bottom }}
      ListHeaderComponentStyle={styles.header}
      {...props}
    />
  );
}

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({ gap: { height: space.md }, header: { marginBottom: space.md } });
