import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  isPublicByDefault,
  presetFormSchema,
  resolveVisibility,
  type Category,
  type Preset,
} from '@varsity99/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { SettingsItemEditor } from './SettingsItemEditor';
import { VisibilitySwitch } from '../../components/awards/VisibilitySwitch';
import { QueryFallback } from '../../components/feedback/QueryFallback';
import { CategoryPicker } from '../../components/forms/CategoryPicker';
import { PointsStepper } from '../../components/forms/PointsStepper';
import { Card } from '../../components/layout/Card';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useChangePresets, usePresets } from '../../stores/awards/usePresets';

const USER_INPUT_OPTIONS = { shouldDirty: true, shouldTouch: true };

function createPreset(): Preset {
  return { id: randomUUID(), name: '', category: 'performance', points: 2, isPublic: true };
}

function PresetForm({ presets, presetId }: { presets: Preset[]; presetId?: string }): ReactElement {
  const changePresets = useChangePresets();
  const [defaultValues] = useState(
    () => presets.find(({ id }) => id === presetId) ?? createPreset(),
  );
  const form = useForm({ resolver: standardSchemaResolver(presetFormSchema), defaultValues });
  const [name, category, points, isPublic] = useWatch({
    control: form.control,
    name: ['name', 'category', 'points', 'isPublic'],
  });
  const isSetByUser = form.formState.touchedFields.isPublic === true;

  function selectCategory(nextCategory: Category): void {
    const visibility = { isPublic, isSetByUser, hasText: name !== '' };
    form.setValue('isPublic', resolveVisibility(visibility, isPublicByDefault(nextCategory)));
    form.setValue('category', nextCategory, USER_INPUT_OPTIONS);
  }

  return (
    <SettingsItemEditor
      listId="presets"
      items={presets}
      form={form}
      isNew={!presetId}
      changeItems={changePresets}
    >
      <Card>
        <CategoryPicker value={category} onChange={selectCategory} />
        <PointsStepper
          points={points}
          onChange={(value) => form.setValue('points', value, USER_INPUT_OPTIONS)}
        />
        <VisibilitySwitch
          isPublic={isPublic}
          onChange={(value) => form.setValue('isPublic', value, USER_INPUT_OPTIONS)}
        />
      </Card>
    </SettingsItemEditor>
  );
}

export function EditPresetScreen({ route }: ScreenProps<'EditPreset'>): ReactElement {
  const result = usePresets();
  if (result.data) return <PresetForm presets={result.data} presetId={route.params.presetId} />;
  return (
    <ScrollScreen>
      <QueryFallback result={result} />
    </ScrollScreen>
  );
}
