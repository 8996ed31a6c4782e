import type { ReactElement } from 'react';

import { PresetCards } from './PresetCards';
import { SettingsItemList } from './SettingsItemList';
import type { ScreenProps } from '../../navigation/routes';
import { usePresets } from '../../stores/awards/usePresets';

export function PresetsScreen({ navigation }: ScreenProps<'Presets'>): ReactElement {
  const result = usePresets();
  function openEditor(presetId?: string): void {
    navigation.navigate('EditPreset', { presetId });
  }
  return (
    <SettingsItemList
      listId="presets"
      result={result}
      renderItems={(presets) => <PresetCards presets={presets} onOpen={openEditor} />}
      onAdd={openEditor}
    />
  );
}
