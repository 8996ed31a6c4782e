import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { badgeTints } from '../../theme';
import { AnimatedEmblem } from '../components/badges/AnimatedEmblem';
import { AppButton } from '../components/base/AppButton';
import { AppText } from '../components/base/AppText';
import { playSuccessHaptic } from '../services/haptics';
import { useBadgeCelebration } from '../stores/profile/useBadgeCelebration';
import { getText } from '../translations';
import { AppDialog } from './AppDialog';

/** Shows each of the viewer's new badges once. */
export function BadgeCelebrationDialog(): ReactElement | null {
  const celebration = useBadgeCelebration();
  useEffect(() => {
    if (celebration?.badgeCode) playSuccessHaptic();
  }, [celebration?.badgeCode]);

  if (!celebration) return null;
  const { badgeCode, markCelebrated } = celebration;
  return (
    <AppDialog
      key={badgeCode}
      title={getText('badges.celebrationTitle')}
      onDismiss={markCelebrated}
      actions={<AppButton label={getText('badges.celebrationConfirm')} onPress={markCelebrated} />}
    >
      <AnimatedEmblem badgeCode={badgeCode} />
      <View>
        <AppText variant="title" isCentered>
          {getText(`badgeNames.${badgeCode}`)}
        </AppText>
        <AppText variant="bodyBold" color={badgeTints[badgeCode].text} isCentered>
          {getText(`badges.descriptions.${badgeCode}`)}
        </AppText>
      </View>
      <AppText variant="secondary" isCentered>
        {getText('badges.celebrationMessage')}
      </AppText>
    </AppDialog>
  );
}
