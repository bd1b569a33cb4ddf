import { useState } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { Welcome } from '@/components/auth/Welcome';

/** The first two of the three steps. The third, the first dog, comes once there is an account. */
export function OnboardingScreen({ deletionOwed }: { deletionOwed: boolean }) {
  const [step, setStep] = useState<'welcome' | 'email' | 'code'>('welcome');
  const [email, setEmail] = useState('');

  if (step === 'welcome')
    return <Welcome deletionOwed={deletionOwed} onStart={() => setStep('email')} />;
  if (step === 'code') return <CodeStep email={email} onBack={() => setStep('email')} />;
  return (
    <EmailStep
      initial={email}
      onBack={() => setStep('welcome')}
      onSent={(address) => {
        setEmail(address);
        setStep('code');
      }}
    />
  );
}
