import { endpoints, type IdentityProviderName } from '@music-discovery/contract';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies.ts';
import { useSession } from '../../session/session-context.tsx';
import { Button } from '../../ui/button.tsx';
import { InlineError } from '../../ui/inline-error.tsx';
import { spacing } from '../../ui/tokens.ts';
import { authorizeWithProvider, type SocialCredentials } from './authorize-with-provider.ts';
import { describeSignInError } from './describe-sign-in-error.ts';
import { AppleLogo, GoogleLogo } from './provider-logos.tsx';
import { useIdentityProviders } from './use-identity-providers.ts';

const providerButtons = {
  apple: { label: 'Apple', accessibilityLabel: 'Continue with Apple', icon: AppleLogo },
  google: { label: 'Google', accessibilityLabel: 'Continue with Google', icon: GoogleLogo },
};

interface SocialSignInButtonsProps {
  /** Called once a code is sent to an address for which the provider is not authoritative. */
  onEmailCodeSent: (email: string, credentials: SocialCredentials) => void;
}

export function SocialSignInButtons({ onEmailCodeSent }: SocialSignInButtonsProps): ReactNode {
  const dependencies = useDependencies();
  const session = useSession();
  const providers = useIdentityProviders();
  const [pendingProvider, setPendingProvider] = useState<IdentityProviderName | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  if (providers.length === 0) return null;

  async function signInWithProvider(provider: IdentityProviderName): Promise<void> {
    const credentials = await authorizeWithProvider(dependencies, provider);
    if (!credentials) return;

    const result = await session.anonymousApi.callEndpoint(endpoints.createSocialSession, {
      body: credentials,
    });
    if (result.state === 'signed_in') return session.signIn(result.session);
    await session.anonymousApi.callEndpoint(endpoints.requestEmailCode, { body: { email: result.email } });
    onEmailCodeSent(result.email, credentials);
  }

  async function handlePress(provider: IdentityProviderName): Promise<void> {
    setPendingProvider(provider);
    setErrorMessage(undefined);
    await signInWithProvider(provider).catch((error: unknown) => setErrorMessage(describeSignInError(error)));
    setPendingProvider(null);
  }

  return (
    <>
      <View style={styles.buttons}>
        {providers.map((provider) => (
          <Button
            key={provider}
            {...providerButtons[provider]}
            variant="outline"
            size="large"
            isLoading={pendingProvider === provider}
            disabled={pendingProvider !== null}
            onPress={() => void handlePress(provider)}
            style={styles.button}
          />
        ))}
      </View>
      <InlineError message={errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
