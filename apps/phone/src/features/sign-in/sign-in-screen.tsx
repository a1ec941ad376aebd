import { type ReactNode, useState } from 'react';
import type { SocialCredentials } from './authorize-with-provider.ts';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');
  const [socialCredentials, setSocialCredentials] = useState<SocialCredentials>();

  function showCodeStep(submittedEmail: string, credentials?: SocialCredentials): void {
    setEmail(submittedEmail);
    setSocialCredentials(credentials);
    setStep('code');
  }

  if (step === 'email') return <EmailStep defaultEmail={email} onContinue={showCodeStep} />;
  return <CodeStep email={email} socialCredentials={socialCredentials} onBack={() => setStep('email')} />;
}
