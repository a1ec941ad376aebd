import { type ReactNode, useState } from 'react';
import { CodeStep } from './code-step.tsx';
import { EmailStep } from './email-step.tsx';

export function SignInScreen(): ReactNode {
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');

  function showCodeStep(submittedEmail: string): void {
    setEmail(submittedEmail);
    setStep('code');
  }

  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  return <EmailStep defaultEmail={email} onContinue={showCodeStep} />;
}
