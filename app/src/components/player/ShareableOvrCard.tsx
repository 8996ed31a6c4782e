import { formatFileStem, type RatedPlayer } from '@varsity99/core';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { spacing } from '../../../theme';
import { useShareFile } from '../../stores/reports/useShareFile';
import { useShowToast } from '../../stores/toastStore';
import { getText } from '../../translations';
import { AppButton } from '../base/AppButton';
import { OvrCard } from '../player/OvrCard';

export function ShareableOvrCard({ player }: { player: RatedPlayer }): ReactElement {
  const cardRef = useRef<View>(null);
  const shareFile = useShareFile();
  const showToast = useShowToast();
  const [isSharing, setIsSharing] = useState(false);

  /** Does not use `useAction`, because sharing also works offline. */
  async function shareCard(): Promise<void> {
    setIsSharing(true);
    try {
      await shareFile({
        stem: formatFileStem([player.displayName, getText('shareCard.fileName')]),
        format: 'png',
        content: await captureRef(cardRef, { format: 'png', result: 'base64' }),
      });
    } catch {
      showToast({ message: getText('shareCard.failed') });
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <View style={styles.section}>
      {/* A view that layout flattens has no native node to capture. */}
      <View ref={cardRef} collapsable={false} testID="share-image">
        <OvrCard player={player} />
      </View>
      <AppButton
        icon="share-variant"
        label={getText('shareCard.button')}
        isLoading={isSharing}
        onPress={shareCard}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
