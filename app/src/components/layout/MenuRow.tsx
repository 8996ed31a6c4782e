import type { ReactElement } from 'react';

import { colors, tints, type Tint } from '../../../theme';
import { AppIcon, type IconName } from '../base/AppIcon';
import { IconCircle } from '../base/IconCircle';
import { TintedChip } from '../base/TintedChip';
import { Touchable } from '../base/Touchable';
import { ListRow } from '../layout/ListRow';

interface MenuRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tint?: Tint;
  /** Replaces the chevron with an error-tinted chip. */
  alertText?: string;
  onPress: () => void;
}

export function MenuRow({
  icon,
  title,
  subtitle,
  tint = tints.neutral,
  alertText,
  onPress,
}: MenuRowProps): ReactElement {
  return (
    <Touchable
      aria-label={alertText ? `${title}, ${alertText}` : title}
      accessibilityHint={subtitle}
      onPress={() => onPress()}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconCircle icon={icon} tint={tint} />}
        trailing={
          alertText ? (
            <TintedChip label={alertText} tint={tints.error} />
          ) : (
            <AppIcon name="chevron-right" color={colors.mutedText} />
          )
        }
      />
    </Touchable>
  );
}
