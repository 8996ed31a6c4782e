import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tint } from '../../../theme';
import type { IconName } from '../base/AppIcon';
import { AppText } from '../base/AppText';
import { IconCircle } from '../base/IconCircle';
import { Card } from '../layout/Card';

interface EmptyCardProps {
  icon: IconName;
  title: string;
  message?: string;
  tint?: Tint;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyCard({ icon, title, message, tint, children }: EmptyCardProps): ReactElement {
  return (
    <Card>
      <View style={styles.summary}>
        <IconCircle icon={icon} size={52} tint={tint} />
        <AppText variant="subheading" role="heading" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="secondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
});
