import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { emailSchema, LIMITS, newPasswordSchema, passwordSchema } from '@varsity99/core';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import * as v from 'valibot';

import { AppButton } from '../../components/base/AppButton';
import { AppText } from '../../components/base/AppText';
import { Notice } from '../../components/feedback/Notice';
import { CheckboxRow } from '../../components/forms/CheckboxRow';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { FormTextField } from '../../components/forms/FormTextField';
import { Card } from '../../components/layout/Card';
import { useAuthRequests, type AuthMode } from '../../stores/session/useAuthRequests';
import { useServices } from '../../stores/storesContext';
import { useAction, type ErrorCode } from '../../stores/useAction';
import { useOpenLink } from '../../stores/useOpenLink';
import { getFieldErrorText, getText } from '../../translations';

interface AuthValues {
  email: string;
  password: string;
  isAgeConfirmed: boolean;
}

const SCHEMA_BY_MODE: Record<AuthMode, v.GenericSchema<AuthValues>> = {
  signIn: v.object({ email: emailSchema, password: passwordSchema, isAgeConfirmed: v.boolean() }),
  signUp: v.object({
    email: emailSchema,
    password: newPasswordSchema,
    isAgeConfirmed: v.literal(true, 'age'),
  }),
  resetPassword: v.object({
    email: emailSchema,
    password: v.string(),
    isAgeConfirmed: v.boolean(),
  }),
};

/** One card for sign-in, sign-up and password reset. Input is kept when `mode` changes. */
export function AuthCard(): ReactElement {
  const { links } = useServices();
  const openLink = useOpenLink();
  const authRequests = useAuthRequests();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const [outcome, setOutcome] = useState<ErrorCode | 'resetSent' | null>(null);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, clearErrors, setFocus } = useForm({
    resolver: standardSchemaResolver(SCHEMA_BY_MODE[mode]),
    defaultValues: { email: '', password: '', isAgeConfirmed: false },
  });

  const submitAction = useAction(
    handleSubmit(async (values) => {
      setOutcome(null);
      await authRequests[mode](values);
      if (mode === 'resetPassword') setOutcome('resetSent');
    }),
    (errorCode) => {
      setOutcome(errorCode === 'offline' ? 'unreachable' : errorCode);
      return true;
    },
  );

  function switchMode(nextMode: AuthMode): void {
    setMode(nextMode);
    setOutcome(null);
    clearErrors();
  }

  return (
    <Card>
      <AppText variant="heading" role="heading" isCentered>
        {getText(`welcome.${mode}.title`)}
      </AppText>
      <FormTextField
        control={control}
        name="email"
        label={getText('welcome.email')}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={mode === 'resetPassword' ? 'send' : 'next'}
        onSubmitEditing={() =>
          mode === 'resetPassword' ? submitAction.run() : setFocus('password')
        }
      />
      {mode !== 'resetPassword' && (
        <FormTextField
          control={control}
          name="password"
          label={getText('welcome.password')}
          helperText={
            mode === 'signUp'
              ? getText('welcome.passwordHelper', { count: LIMITS.minPasswordLength })
              : undefined
          }
          secureTextEntry={!isPasswordVisible}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitAction.run()}
          right={
            <TextInput.Icon
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              accessibilityLabel={getText(
                isPasswordVisible ? 'welcome.hidePassword' : 'welcome.showPassword',
              )}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
      )}
      {mode === 'signUp' && (
        <Controller
          control={control}
          name="isAgeConfirmed"
          render={({ field, fieldState: { error } }) => (
            <FieldFrame errorText={error?.message && getFieldErrorText(error.message)}>
              <CheckboxRow
                label={getText('welcome.ageConfirmation')}
                isChecked={field.value}
                onChange={field.onChange}
              />
            </FieldFrame>
          )}
        />
      )}
      {outcome === 'resetSent' && <Notice tone="success" message={getText('welcome.resetSent')} />}
      {outcome !== null && outcome !== 'resetSent' && (
        <Notice tone="error" message={getText(`errors.${outcome}`)} />
      )}
      <AppButton
        label={getText(outcome === 'timeout' ? 'common.retry' : `welcome.${mode}.submit`)}
        isLoading={submitAction.isPending}
        onPress={submitAction.run}
      />
      <View>
        {mode === 'signIn' && (
          <AppButton
            variant="text"
            label={getText('welcome.forgotPassword')}
            onPress={() => switchMode('resetPassword')}
          />
        )}
        {mode === 'signUp' && (
          <AppButton
            variant="text"
            label={getText('welcome.privacyPolicy')}
            onPress={() => openLink(links.privacyUrl)}
          />
        )}
        <AppButton
          variant="secondary"
          label={getText(`welcome.${mode}.switch`)}
          onPress={() => switchMode(mode === 'signIn' ? 'signUp' : 'signIn')}
        />
      </View>
    </Card>
  );
}
