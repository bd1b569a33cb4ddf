import { emailSchema } from '@rdt/core';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button, Card, Field, IconButton, Screen } from '@/components/ui';
import { useBackButton } from '@/hooks/navigation/use-back-button';
import { useAction } from '@/hooks/ui/use-action';
import { t } from '@/lib/i18n';

import { centredEnd, Masthead } from './Masthead';
import { StepLabel } from './StepLabel';

interface Props {
  note: ReactNode;
  initial: string;
  onSend: (email: string) => Promise<void>;
  onBack: () => void;
}

export function EmailStep({ note, initial, onSend, onBack }: Props) {
  const [typed, setTyped] = useState(initial);
  const [malformed, setMalformed] = useState(false);
  const send = useAction(
    async () => {
      const email = emailSchema.safeParse(typed).data;
      setMalformed(!email);
      if (!email) return;
      // The next step learns of the keyboard only if it opens anew.
      Keyboard.dismiss();
      await onSend(email);
    },
    { inline: true },
  );
  useBackButton(onBack);

  return (
    <Screen
      leading={<IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      trailing={<StepLabel step={2} />}
      footer={<Button label={t('auth.sendCode')} busy={send.busy} onPress={send.run} />}
    >
      {note}
      <Masthead title={t('auth.emailTitle')} intro={t('auth.emailIntro')} />
      <Card style={centredEnd}>
        <Field
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          value={typed}
          onChangeText={setTyped}
          error={malformed ? t('auth.emailInvalid') : send.error}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          // The keyboard would push the note out of sight.
          autoFocus={!note}
          enterKeyHint="send"
          onSubmitEditing={() => send.run()}
        />
      </Card>
    </Screen>
  );
}
