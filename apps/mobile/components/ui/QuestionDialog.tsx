import { useQuestionStore } from '@/stores/question-store';

import { Button } from './Button';
import { Dialog } from './Dialog';

/** Shows what `ask` asks. */
export function QuestionDialog() {
  const open = useQuestionStore((state) => state.open);
  if (!open) return null;
  const { question, reply } = open;
  return (
    <Dialog
      title={question.title}
      message={question.message}
      closeLabel={question.cancelLabel}
      onClose={() => reply(null)}
    >
      {question.choices.map(({ answer, label, destructive }) => (
        <Button
          key={answer}
          label={label}
          variant={destructive ? 'soft' : 'solid'}
          accent={destructive ? 'high' : 'tint'}
          onPress={() => reply(answer)}
        />
      ))}
    </Dialog>
  );
}
