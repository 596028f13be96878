import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { colors, radius, space } from '@/constants/theme';
import type { Question } from '@/hooks/useFeedback';
import { useStrings } from '@/hooks/useLanguage';
import { commonStrings } from '@/i18n/common';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Overlay } from '../Overlay';

interface Props {
  question: Question<string>;
  onAnswer: (answer?: string) => void;
}

// Paper's Modal is its Dialog without the fixed English label on the backdrop.
export function QuestionDialog({ question: { title, text, choices }, onAnswer }: Props): ReactNode {
  const dismiss = (): void => onAnswer();
  const strings = useStrings(commonStrings);
  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <Modal
        visible
        onDismiss={dismiss}
        overlayAccessibilityLabel={strings.cancel}
        contentContainerStyle={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.body}>
          <AppText variant="heading" level={2}>
            {title}
          </AppText>
          {text !== undefined && <AppText color="secondary">{text}</AppText>}
          <View style={styles.choices}>
            {choices.map(({ answer, label }, place) => (
              <Button
                key={answer}
                label={label}
                kind={place === 0 ? 'primary' : 'secondary'}
                onPress={() => onAnswer(answer)}
              />
            ))}
          </View>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  body: { gap: space.sm, padding: space.lg },
  choices: { gap: space.sm, paddingTop: space.md },
});
