import type { ReactNode } from 'react';

import { t } from '@/lib/i18n';

import { Button } from './Button';
import { ErrorText } from './Labelled';

interface Props {
  onPress: () => void;
  /** Why the last save failed. */
  failure?: string;
  /** The form's faults. The field that has one may be scrolled out of sight. */
  errors: Partial<Record<string, string>>;
  /** Places the button among others. */
  layout?: (button: ReactNode) => ReactNode;
}

export function SaveButton({ onPress, failure, errors, layout = (button) => button }: Props) {
  const faulty = Object.keys(errors).length > 0 ? t('errors.checkFields') : undefined;
  return (
    <>
      <ErrorText message={failure ? t('errors.notSaved', { reason: failure }) : faulty} />
      {layout(<Button label={t('common.save')} onPress={onPress} />)}
    </>
  );
}
