import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@music-discovery/contract';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hasErrorCode } from '../../api/describe-error.ts';
import { useSession, useSessionState } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { TextField } from '../../ui/text-field.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { SocialCredentials } from './authorize-with-provider.ts';
import { describeSignInError } from './describe-sign-in-error.ts';
import { SignInIntro } from './sign-in-intro.tsx';
import { SocialSignInButtons } from './social-sign-in-buttons.tsx';

/** Space below the caret that keeps the error message and the button above the keyboard. */
const caretBottomOffset = 124;

interface EmailStepProps {
  defaultEmail: string;
  onContinue: (email: string, socialCredentials?: SocialCredentials) => void;
}

export function EmailStep({ defaultEmail, onContinue }: EmailStepProps): ReactNode {
  const { anonymousApi } = useSession();
  const sessionState = useSessionState();
  const insets = useSafeAreaInsets();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm({
    resolver: zodResolver(endpoints.requestEmailCode.body),
    defaultValues: { email: defaultEmail },
  });
  const isSessionExpired = sessionState.status === 'signedOut' && sessionState.isExpired;

  const requestCode = handleSubmit(async (body) => {
    try {
      await anonymousApi.callEndpoint(endpoints.requestEmailCode, { body });
      onContinue(body.email);
    } catch (error) {
      setError('root', {
        type: hasErrorCode(error, 'rate_limited') ? 'rateLimit' : 'request',
        message: describeSignInError(error),
      });
    }
  });
  const continueWithExistingCode = handleSubmit(({ email }) => onContinue(email));

  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={caretBottomOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
    >
      <SignInIntro />
      <View style={styles.form}>
        <Controller
          control={control}
          name="email"
          render={({ field }) => (
            <TextField
              label="Email"
              icon={Mail}
              placeholder="you@example.com"
              inputMode="email"
              autoComplete="email"
              autoCapitalize="none"
              autoCorrect={false}
              enterKeyHint="send"
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={isSubmitting ? undefined : () => void requestCode()}
              errorMessage={
                errors.email ? 'Enter an email address, like you@example.com.' : errors.root?.message
              }
            />
          )}
        />
        <Button
          label="Email me a code"
          size="large"
          isLoading={isSubmitting}
          onPress={() => void requestCode()}
        />
        {errors.root?.type === 'rateLimit' && (
          <Button
            label="I already have a code"
            variant="secondary"
            size="large"
            onPress={() => void continueWithExistingCode()}
          />
        )}
        <SocialSignInButtons onEmailCodeSent={onContinue} />
        <Text variant="caption" color={isSessionExpired ? 'accent' : 'textSecondary'} align="center">
          {isSessionExpired
            ? 'Your session ended. Sign in again: your drafts are safe.'
            : 'No password. New here? This signs you up too.'}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  form: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
});
