import { CodeStep } from '@/components/auth/CodeStep';
import { DeletionNote } from '@/components/auth/DeletionNote';
import { EmailStep } from '@/components/auth/EmailStep';
import { Welcome } from '@/components/auth/Welcome';
import { useSignInSteps } from '@/hooks/auth/use-sign-in-steps';

/** The first two of the three steps. The third, the first dog, comes once there is an account. */
export function OnboardingScreen() {
  const { step, goTo, sendCode, tryCode, deletion } = useSignInSteps();
  if (!step) return null;
  const { email } = step;
  const note = deletion.state && <DeletionNote state={deletion.state} onRetry={deletion.retry} />;
  const toEmail = () => goTo({ name: 'email', email });

  switch (step.name) {
    case 'welcome':
      return <Welcome note={note} onStart={toEmail} />;
    case 'email':
      return (
        <EmailStep
          note={note}
          initial={email}
          onSend={sendCode}
          onBack={() => goTo({ name: 'welcome', email })}
        />
      );
    case 'code':
      return (
        <CodeStep
          // A deletion is settled before a code is sent, so only a doubt is left to tell.
          note={deletion.state === 'unknownToken' && note}
          email={email}
          tries={step.tries}
          onTry={tryCode}
          onResend={() => sendCode(email)}
          onBack={toEmail}
        />
      );
  }
}
