import type { PlayerDetails } from '@varsity99/core';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from './FormTextField';
import { getText } from '../../translations';
import { Fill, Row } from '../layout/Row';

export type PlayerFormValues = Record<keyof PlayerDetails, string>;

interface PlayerDetailFieldsProps<TValues extends PlayerFormValues, TOutput> {
  control: Control<TValues, unknown, TOutput>;
  /** Labels the name as the user's own, and lets the system autofill it. */
  isOwnName?: boolean;
  /** Hides the jersey and the year, which staff do not have. */
  isNameOnly?: boolean;
}

/** The fields of `playerFormSchema`, for any form that includes them. */
export function PlayerDetailFields<TValues extends PlayerFormValues, TOutput>({
  control,
  isOwnName = false,
  isNameOnly = false,
}: PlayerDetailFieldsProps<TValues, TOutput>): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name={'displayName' as FieldPath<TValues>}
        label={getText(isOwnName ? 'playerFields.ownName' : 'playerFields.displayName')}
        helperText={isOwnName ? getText('playerFields.ownNameHelper') : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete={isOwnName ? 'name' : 'off'}
      />
      {!isNameOnly && (
        <Row style={styles.numberFields}>
          {(['jerseyNumber', 'gradYear'] as const).map((fieldName) => (
            <Fill key={fieldName}>
              <FormTextField
                control={control}
                name={fieldName as FieldPath<TValues>}
                label={getText(`playerFields.${fieldName}`)}
                inputMode="numeric"
              />
            </Fill>
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ numberFields: { alignItems: 'flex-start' } });
