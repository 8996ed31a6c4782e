import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  awardFormSchema,
  isPublicByDefault,
  listAwardableCategories,
  resolveVisibility,
  type Category,
  type Preset,
} from '@varsity99/core';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { InferInput, InferOutput } from 'valibot';

import { useCurrentTeam } from '../team/currentTeam';

const DEFAULT_POINTS = 5;

type AwardFormInput = InferInput<typeof awardFormSchema>;

export interface AwardForm {
  form: UseFormReturn<AwardFormInput, unknown, InferOutput<typeof awardFormSchema>>;
  values: AwardFormInput;
  /** The last applied preset, while the category and points still equal its own. */
  matchingPreset: Preset | undefined;
  /** False for a note that a preset filled in. */
  hasTypedNote: boolean;
  selectCategory: (category: Category) => void;
  applyPreset: (preset: Preset) => void;
}

export function useAwardForm(initialMembershipIds: string[]): AwardForm {
  const [defaultCategory = 'classroom'] = listAwardableCategories(useCurrentTeam().viewer.role);
  const [appliedPreset, setAppliedPreset] = useState<Preset>();
  const form = useForm({
    resolver: standardSchemaResolver(awardFormSchema),
    defaultValues: {
      membershipIds: initialMembershipIds,
      category: defaultCategory,
      points: DEFAULT_POINTS,
      note: '',
      isPublic: isPublicByDefault(defaultCategory),
    },
  });
  const { control, setValue, formState } = form;
  const [membershipIds, category, points, note, isPublic] = useWatch({
    control,
    name: ['membershipIds', 'category', 'points', 'note', 'isPublic'],
  });
  const isSetByUser = formState.touchedFields.isPublic === true;
  const hasNote = note.trim() !== '';
  const hasTypedNote = hasNote && note !== appliedPreset?.name;
  const matchesPreset = appliedPreset?.category === category && appliedPreset.points === points;

  function suggestVisibility(isPublicSuggested: boolean, hasText: boolean): void {
    setValue('isPublic', resolveVisibility({ isPublic, isSetByUser, hasText }, isPublicSuggested));
  }

  return {
    form,
    values: { membershipIds, category, points, note, isPublic },
    matchingPreset: matchesPreset ? appliedPreset : undefined,
    hasTypedNote,
    selectCategory(nextCategory) {
      setValue('category', nextCategory);
      suggestVisibility(isPublicByDefault(nextCategory), hasNote);
    },
    applyPreset(preset) {
      setAppliedPreset(preset);
      setValue('category', preset.category);
      setValue('points', preset.points);
      if (!hasTypedNote) setValue('note', preset.name);
      suggestVisibility(preset.isPublic, hasTypedNote);
    },
  };
}
