import { LIMITS, listAwardableCategories } from '@varsity99/core';
import type { ReactElement } from 'react';

import { PresetChips } from '../../components/awards/PresetChips';
import { VisibilitySwitch } from '../../components/awards/VisibilitySwitch';
import { CategoryChip } from '../../components/base/CategoryChip';
import { CategoryPicker } from '../../components/forms/CategoryPicker';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { PointsStepper } from '../../components/forms/PointsStepper';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import type { AwardForm } from '../../stores/awards/useAwardForm';
import { useCurrentTeam } from '../../stores/team/currentTeam';
import { getText } from '../../translations';

export function AwardContentFields({
  form,
  values,
  matchingPreset,
  selectCategory,
  applyPreset,
}: AwardForm): ReactElement {
  const categories = listAwardableCategories(useCurrentTeam().viewer.role);
  return (
    <>
      <Card>
        <FieldFrame label={getText('presets.title')}>
          <PresetChips selectedPreset={matchingPreset} onSelect={applyPreset} />
        </FieldFrame>
        {categories.length > 1 ? (
          <CategoryPicker value={values.category} onChange={selectCategory} />
        ) : (
          <FieldFrame
            label={getText('award.category')}
            helperText={getText('award.teacherCategory')}
          >
            <Row>
              <CategoryChip category={values.category} />
            </Row>
          </FieldFrame>
        )}
        <PointsStepper
          points={values.points}
          onChange={(points) => form.setValue('points', points)}
        />
      </Card>
      <Card>
        <FormTextField
          control={form.control}
          name="note"
          label={getText('award.note')}
          placeholder={getText('award.notePlaceholder')}
          helperText={`${values.note.length}/${LIMITS.maxNoteLength}`}
          multiline
          // iOS moves a multiline input above the keyboard only if the input does not scroll.
          scrollEnabled={false}
        />
        <VisibilitySwitch
          isPublic={values.isPublic}
          onChange={(isPublic) => form.setValue('isPublic', isPublic, { shouldTouch: true })}
        />
      </Card>
    </>
  );
}
