import { CODE_TRIES, codeSchema } from '@rdt/core';
import { type ReactNode, useState } from 'react';

import { Button, Card, ErrorText, IconButton, Labelled, Screen } from '@/components/ui';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';

import { CodeBoxes } from './CodeBoxes';
import { centredEnd, Masthead } from './Masthead';
import { StepLabel } from './StepLabel';

interface Props {
  note: ReactNode;
  email: string;
  /** The wrong ones, since the code was sent. */
  tries: number;
  onTry: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onBack: () => void;
}

export function CodeStep({ note, email, tries, onTry, onResend, onBack }: Props) {
  const [typed, setTyped] = useState({ digits: '', tries });
  // A wrong code empties the boxes, ready for the next.
  const digits = typed.tries === tries ? typed.digits : '';
  const isSpent = tries >= CODE_TRIES;
  const [remark, setRemark] = useState<'incomplete' | 'resent' | null>(null);
  const request = useAction(
    async (what: 'verify' | 'resend') => {
      setRemark(null);
      setTyped({ digits, tries });
      if (what === 'resend') {
        await onResend();
        setTyped({ digits: '', tries: 0 });
        return setRemark('resent');
      }
      const code = codeSchema.safeParse(digits).data;
      return code ? onTry(code) : setRemark('incomplete');
    },
    { inline: true },
  );
  const verify = () => request.run('verify');
  const resend = { label: t('auth.resend'), onPress: () => request.run('resend') };
  const main = isSpent ? resend : { label: t('auth.signIn'), onPress: verify };
  useBackButton(onBack);

  return (
    <Screen
      leading={<IconButton icon="arrow-left" label={t('auth.changeEmail')} onPress={onBack} />}
      trailing={<StepLabel step={2} />}
      footer={<Button {...main} busy={request.busy} />}
    >
      {note}
      <Masthead title={t('auth.codeTitle')} intro={t('auth.codeIntro', { email })} />
      <Card style={centredEnd}>
        {isSpent ? (
          <>
            <ErrorText message={t('auth.codeSpent')} />
            {/* Not the refusal that spent the code, but one of the request for a new one. */}
            {typed.tries === tries && <ErrorText message={request.error} />}
          </>
        ) : (
          <>
            <Labelled
              label={t('auth.code')}
              error={remark === 'incomplete' ? t('auth.codeInvalid') : request.error}
              hint={remark === 'resent' ? t('auth.resent') : undefined}
            >
              <CodeBoxes
                // So that they take the focus again.
                key={tries}
                label={t('auth.code')}
                digits={digits}
                onChange={(next) => setTyped({ digits: next, tries })}
                onSubmit={verify}
              />
            </Labelled>
            <Button variant="plain" small {...resend} />
          </>
        )}
      </Card>
    </Screen>
  );
}
