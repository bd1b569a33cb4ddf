import { codeSchema } from '@rdt/core';
import { useState } from 'react';

import { Button, Card, IconButton, Labelled, Screen } from '@/components/ui';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';
import { requestCode, unlockWithCode } from '@/stores/session-store';

import { CodeBoxes } from './CodeBoxes';
import { centredEnd, Masthead } from './Masthead';
import { StepLabel } from './StepLabel';

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const [digits, setDigits] = useState('');
  const [remark, setRemark] = useState<'incomplete' | 'resent' | null>(null);
  const request = useAction(
    async (what: 'verify' | 'resend') => {
      setRemark(null);
      if (what === 'resend') {
        await requestCode(email);
        setDigits('');
        return setRemark('resent');
      }
      const code = codeSchema.safeParse(digits).data;
      return code ? unlockWithCode(email, code) : setRemark('incomplete');
    },
    { inline: true },
  );
  const verify = () => request.run('verify');
  useBackButton(onBack);

  return (
    <Screen
      leading={<IconButton icon="arrow-left" label={t('auth.changeEmail')} onPress={onBack} />}
      trailing={<StepLabel step={2} />}
      footer={<Button label={t('auth.signIn')} busy={request.busy} onPress={verify} />}
    >
      <Masthead title={t('auth.codeTitle')} intro={t('auth.codeIntro', { email })} />
      <Card style={centredEnd}>
        <Labelled
          label={t('auth.code')}
          error={remark === 'incomplete' ? t('auth.codeInvalid') : request.error}
          hint={remark === 'resent' ? t('auth.resent') : undefined}
        >
          <CodeBoxes
            label={t('auth.code')}
            digits={digits}
            onChange={setDigits}
            onSubmit={verify}
          />
        </Labelled>
        <Button
          variant="plain"
          small
          label={t('auth.resend')}
          onPress={() => request.run('resend')}
        />
      </Card>
    </Screen>
  );
}
