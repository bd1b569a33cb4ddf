import type { Reaction, RecoveryGuidance } from '@rdt/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Tappable, Text } from '@/components/ui';
import { useAdvisedDog } from '@/hooks/home/use-advice';
import { t } from '@/lib/i18n';
import { briefGuidance } from '@/lib/i18n/describe-guidance';
import { space } from '@/theme';

interface Props {
  reaction: Reaction;
  guidance: RecoveryGuidance | null;
}

/** What goes under the confirmation of a save. A tap opens the reaction, which has the rest. */
export function GuidanceLine({ reaction, guidance }: Props) {
  const navigation = useNavigation();
  const text = briefGuidance(useAdvisedDog(reaction.dogId), reaction, guidance);
  if (!text) return null;
  return (
    <Tappable
      onPress={() => navigation.navigate('ReactionDetail', { reactionId: reaction.id })}
      style={styles.line}
    >
      <Text variant="detail">
        {text}{' '}
        <Text variant="detailStrong" tone="tint">
          {t('guidance.more')}
        </Text>
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
