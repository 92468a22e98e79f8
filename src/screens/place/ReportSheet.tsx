import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {MAX_REPORT_NOTE_LENGTH} from '../../../features/openings/placeFlags';
import type {ReportReason} from '../../api/generated';
import {Button} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {FieldError, TextField} from '../../components/TextField';

const REASON_LABELS: Record<ReportReason, string> = {
  not_new: "It isn't new",
  closed: 'It has closed',
  wrong_place: "It's in the wrong place",
  wrong_category: "It's in the wrong category",
  other: 'Something else',
};
const REASONS = Object.keys(REASON_LABELS) as ReportReason[];

export interface Report {
  reason: ReportReason;
  note: string;
}

interface ReasonOptionProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function ReasonOption({label, isSelected, onPress}: ReasonOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 active:opacity-60">
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'accentForeground' : 'foregroundSecondary'}
      />
      <Text variant={isSelected ? 'bodyStrong' : 'body'} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}

interface Props {
  isVisible: boolean;
  onSubmit(report: Report): void;
  onClose(): void;
}

/** Keeps its draft while closed, so a stray tap on the backdrop loses nothing. */
export function ReportSheet({isVisible, onSubmit, onClose}: Props) {
  const [reason, setReason] = useState<ReportReason>();
  const [note, setNote] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isNoteTooLong = note.length > MAX_REPORT_NOTE_LENGTH;

  const submitReport = () => {
    setWasSubmitted(true);
    if (reason && !isNoteTooLong) {
      onSubmit({reason, note});
    }
  };

  return (
    <Sheet
      isVisible={isVisible}
      title="What's wrong?"
      onClose={onClose}
      footer={<Button label="Send report" onPress={submitReport} />}>
      <View role="radiogroup" aria-label="Reason" className="mb-3">
        {REASONS.map(option => (
          <ReasonOption
            key={option}
            label={REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
        {wasSubmitted && !reason && <FieldError message="Choose a reason." />}
      </View>
      <TextField
        label="Note (optional)"
        placeholder="What did you find?"
        multiline
        value={note}
        onChangeText={setNote}
        counter={`${note.length}/${MAX_REPORT_NOTE_LENGTH}`}
        error={
          isNoteTooLong
            ? `Keep the note to ${MAX_REPORT_NOTE_LENGTH} characters.`
            : undefined
        }
      />
    </Sheet>
  );
}
