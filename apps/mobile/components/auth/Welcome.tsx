import type { ReactNode } from 'react';

import { Button, Row, RowGroup, Screen } from '@/components/ui';
import { t } from '@/lib/i18n';

import { centredEnd, Masthead } from './Masthead';
import { StepLabel } from './StepLabel';

const PROMISES = [
  { key: 'log', icon: 'gesture-tap' },
  { key: 'learn', icon: 'chart-line' },
  { key: 'private', icon: 'lock' },
] as const;

export function Welcome({ note, onStart }: { note: ReactNode; onStart: () => void }) {
  return (
    <Screen
      trailing={<StepLabel step={1} />}
      footer={<Button label={t('auth.welcome.start')} onPress={onStart} />}
    >
      {note}
      <Masthead title={t('auth.welcome.title')} />
      <RowGroup style={centredEnd}>
        {PROMISES.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`auth.welcome.${key}`)}
            detail={t(`auth.welcome.${key}Detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
