import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../../theme';

/** A new first row scrolls into view only while the user is at the top. */
const VISIBLE_CONTENT_POSITION = { autoscrollToTopThreshold: spacing.xl };

function CardSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A virtualized list of cards with the page's margins. Rows are recycled, and keep their state. */
export function CardList<T>(props: FlashListProps<T>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      contentContainerStyle={{ padding: spacing.md, paddingBottom: bottom + spacing.md }}
      ItemSeparatorComponent={CardSeparator}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: spacing.sm } });
