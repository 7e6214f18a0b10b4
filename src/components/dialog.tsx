import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { space } from '@/constants/space';
import { usePalette } from '@/hooks/use-palette';

import { Button } from './button';
import { Card } from './card';
import { Label } from './label';

export type Question = { title: string; text: string; yes: string; no: string; onYes(): void };

/** Asks before something that cannot be undone. `Alert` does nothing in a browser. */
export function Dialog({ question, onClose }: { question: Question | null; onClose(): void }) {
  const palette = usePalette();
  if (!question) return null;
  return (
    <Modal transparent statusBarTranslucent aria-label={question.title} onRequestClose={onClose}>
      <ScrollView
        style={{ backgroundColor: palette.scrim }}
        contentContainerStyle={styles.backdrop}>
        <Card style={styles.card}>
          <Label role="heading" variant="heading">
            {question.title}
          </Label>
          <Label tone="quiet">{question.text}</Label>
          <View style={styles.answers}>
            <Button label={question.no} look="inset" onPress={onClose} style={styles.answer} />
            <Button
              label={question.yes}
              look="primary"
              onPress={() => {
                onClose();
                question.onYes();
              }}
              style={styles.answer}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  card: { width: '100%', maxWidth: 400, padding: space.lg },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.md },
  answer: { flexGrow: 1 },
});
