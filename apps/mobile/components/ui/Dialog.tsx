import type { ReactNode } from 'react';
import { Modal, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { t } from '@/lib/i18n';
import { radius, shadow, size, space, usePalette } from '@/theme';

import { Button } from './Button';
import { InputContext } from './Field';
import { FormScroll } from './FormScroll';
import { KeyboardAvoidingView } from './keyboard';
import { Scrim } from './Scrim';
import { TapShield } from './TapShield';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  closeLabel?: string;
  onClose: () => void;
  /** The main button. It stays in view when the rest has to scroll. */
  action?: ReactNode;
  children: ReactNode;
}

const PLAIN_INPUT = { Input: TextInput };

/** A card over the screen, low enough for a thumb. It is open while it is mounted. */
export function Dialog({ title, message, closeLabel, onClose, action, children }: Props) {
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + space.sm, marginBottom: insets.bottom + space.sm };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Scrim onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        <View style={[styles.card, margins, { backgroundColor: colors.card }]}>
          <FormScroll contentContainerStyle={styles.content}>
            <Text variant="heading" heading={1}>
              {title}
            </Text>
            {message ? (
              <Text variant="detail" tone="secondary">
                {message}
              </Text>
            ) : null}
            <InputContext value={PLAIN_INPUT}>{children}</InputContext>
          </FormScroll>
          <View style={styles.buttons}>
            {action}
            <Button variant="plain" label={closeLabel ?? t('common.cancel')} onPress={onClose} />
          </View>
        </View>
      </KeyboardAvoidingView>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    ...shadow.raised,
  },
  content: { padding: space.lg, paddingTop: space.xl, paddingBottom: 0, gap: space.md },
  buttons: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.sm,
    gap: space.xs,
  },
});
