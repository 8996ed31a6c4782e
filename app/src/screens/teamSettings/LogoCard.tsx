import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { Notice } from '../../components/feedback/Notice';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { Card } from '../../components/layout/Card';
import type { LogoErrorCode } from '../../services/devicePhotoLibrary';
import { useServices } from '../../stores/storesContext';
import { getText } from '../../translations';

interface LogoCardProps {
  hasLogo: boolean;
  onChange: (logoUrl: string | null) => void;
}

export function LogoCard({ hasLogo, onChange }: LogoCardProps): ReactElement {
  const { photoLibrary } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [errorCode, setErrorCode] = useState<LogoErrorCode | null>(null);

  async function chooseLogo(): Promise<void> {
    setIsPicking(true);
    const result = await photoLibrary.pickLogo();
    setIsPicking(false);
    setErrorCode(result.status === 'failed' ? result.errorCode : null);
    if (result.status === 'picked') onChange(result.logoUrl);
  }

  return (
    <Card title={getText('branding.logoSection')}>
      <ButtonRow>
        <AppButton
          variant="secondary"
          icon="image-outline"
          label={getText('branding.chooseLogo')}
          isLoading={isPicking}
          onPress={chooseLogo}
        />
        {hasLogo && (
          <AppButton
            variant="destructive"
            label={getText('branding.removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </ButtonRow>
      {errorCode ? (
        <Notice tone="error" message={getText(`branding.logoErrors.${errorCode}`)} />
      ) : (
        <AppText variant="helper">{getText('branding.logoHelper')}</AppText>
      )}
      {errorCode === 'accessDenied' && (
        <AppButton
          variant="text"
          label={getText('branding.openSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Card>
  );
}
