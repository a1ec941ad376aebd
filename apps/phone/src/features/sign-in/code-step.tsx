import { endpoints, limits, type Session } from '@music-discovery/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import collage from '../../../assets/sign-in-collage.webp';
import { hasErrorCode } from '../../api/describe-error.ts';
import { useHardwareBack } from '../../navigation/use-hardware-back.ts';
import { useSession } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { CoverBackdrop } from '../../ui/cover-backdrop.tsx';
import { FormScreen } from '../../ui/form-screen.tsx';
import { ScreenHeader } from '../../ui/screen-header.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/tokens.ts';
import type { SocialCredentials } from './authorize-with-provider.ts';
import { CodeField } from './code-field.tsx';
import { describeSignInError } from './describe-sign-in-error.ts';
import { ResendButton } from './resend-button.tsx';

interface CodeStepProps {
  email: string;
  /** Present when the code confirms the address of a social sign-in. */
  socialCredentials?: SocialCredentials;
  onBack: () => void;
}

export function CodeStep({ email, socialCredentials, onBack }: CodeStepProps): ReactNode {
  const session = useSession();
  const [code, setCode] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [wrongAttemptCount, setWrongAttemptCount] = useState(0);
  const isAttemptLimitReached = wrongAttemptCount >= limits.maxEmailCodeAttemptCount;

  useHardwareBack(onBack);

  async function createSession(emailCode: string): Promise<Session> {
    const { callEndpoint } = session.anonymousApi;
    if (!socialCredentials)
      return callEndpoint(endpoints.createSession, { body: { email, code: emailCode } });

    const result = await callEndpoint(endpoints.createSocialSession, {
      body: { ...socialCredentials, emailCode },
    });
    if (result.state !== 'signed_in') throw new Error(`state must be signed_in, received ${result.state}`);
    return result.session;
  }

  async function submitCode(completeCode: string): Promise<void> {
    setIsSubmitting(true);
    setErrorMessage(undefined);
    try {
      await session.signIn(await createSession(completeCode));
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code')) {
        setCode('');
        setWrongAttemptCount(wrongAttemptCount + 1);
      }
      setErrorMessage(describeSignInError(error));
      setIsSubmitting(false);
    }
  }

  function handleCodeChange(newCode: string): void {
    if (isSubmitting) return;
    setCode(newCode);
    setErrorMessage(undefined);
    if (newCode.length === limits.emailCodeLength) void submitCode(newCode);
  }

  function resetAttempts(): void {
    setCode('');
    setErrorMessage(undefined);
    setWrongAttemptCount(0);
  }

  return (
    <FormScreen
      backdrop={<CoverBackdrop url={collage} height={320} />}
      header={<ScreenHeader onBack={onBack} />}
      footer={
        <Button
          label="Sign in"
          size="large"
          isLoading={isSubmitting}
          disabled={code.length < limits.emailCodeLength}
          onPress={() => void submitCode(code)}
        />
      }
    >
      <View style={styles.intro}>
        <Text role="heading" variant="display">
          Check your email
        </Text>
        <Text color="textSecondary">
          We sent a {limits.emailCodeLength}-digit code to <Text variant="bodyStrong">{email}</Text>. It works
          for {limits.emailCodeLifetimeMinutes} minutes.
        </Text>
      </View>
      <CodeField
        code={code}
        onCodeChange={handleCodeChange}
        errorMessage={isAttemptLimitReached ? 'Too many wrong codes. Ask for a new one.' : errorMessage}
      />
      <ResendButton email={email} onSent={resetAttempts} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.sm },
});
