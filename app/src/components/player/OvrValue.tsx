import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getText } from '../../translations';
import { AppText } from '../base/AppText';

/** A player's OVR at the end of a row. */
export function OvrValue({ ovr }: { ovr: number }): ReactElement {
  return (
    <View style={styles.value}>
      <AppText variant="heading">{ovr}</AppText>
      <AppText variant="sectionLabel">{getText('common.ovr')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ value: { alignItems: 'center' } });
