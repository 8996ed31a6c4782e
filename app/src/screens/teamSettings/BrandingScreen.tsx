import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  brandingFormSchema,
  DARK_TEXT_COLOR,
  getContrastTextColor,
  hexColorSchema,
  type LogoSettings,
} from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { ColorField } from './ColorField';
import { LogoCard } from './LogoCard';
import { EditFormScreen } from '../../components/forms/EditFormScreen';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { TeamBanner } from '../../components/team/TeamBanner';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { useSaveBranding } from '../../stores/team/useSaveBranding';
import { getText } from '../../translations';

function parseColor(typedValue: string | undefined, savedColor: string): string {
  return v.parse(v.fallback(hexColorSchema, savedColor), typedValue);
}

export function BrandingScreen(): ReactElement {
  const { team, logoUrl: savedLogoUrl } = useCurrentTeam();
  const saveBranding = useSaveBranding();
  const [changedLogo, setChangedLogo] = useState<LogoSettings | null>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(brandingFormSchema),
    mode: 'onTouched',
    // An unedited field follows the team, so that Save keeps a change from another device.
    resetOptions: { keepDirtyValues: true },
    values: {
      name: team.name,
      sport: team.sport,
      primaryColor: team.primaryColor,
      secondaryColor: team.secondaryColor,
    },
  });
  const draft = useWatch({ control });
  const logoUrl = changedLogo ? changedLogo.logoUrl : savedLogoUrl;
  const primaryColor = parseColor(draft.primaryColor, team.primaryColor);
  const secondaryColor = parseColor(draft.secondaryColor, team.secondaryColor);
  const hasDarkText = getContrastTextColor(primaryColor) === DARK_TEXT_COLOR;

  return (
    <EditFormScreen
      handleSubmit={handleSubmit}
      hasChanges={Object.keys(formState.dirtyFields).length > 0 || changedLogo !== null}
      saveValues={(branding) => saveBranding(branding, changedLogo)}
      successMessage={getText('branding.saved')}
    >
      <TeamBanner
        teamName={draft.name || team.name}
        subtitle={draft.sport || team.sport}
        logoUrl={logoUrl}
        teamColors={{ primaryColor, secondaryColor }}
      />
      <LogoCard hasLogo={logoUrl !== null} onChange={(url) => setChangedLogo({ logoUrl: url })} />
      <Card title={getText('branding.colorsSection')}>
        <ColorField
          control={control}
          name="primaryColor"
          previewColor={primaryColor}
          helperText={hasDarkText ? getText('branding.darkTextNote') : undefined}
        />
        <ColorField control={control} name="secondaryColor" previewColor={secondaryColor} />
      </Card>
      <Card title={getText('createTeam.teamSection')}>
        {(['name', 'sport'] as const).map((fieldName) => (
          <FormTextField
            key={fieldName}
            control={control}
            name={fieldName}
            label={getText(`createTeam.${fieldName}`)}
            autoCapitalize="words"
          />
        ))}
      </Card>
    </EditFormScreen>
  );
}
