import { useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

export interface WedgeProps {
  onScan: (code: string) => void;
}

/** A phone gives a keyboard's keys only to a focused field, so this unseen one takes focus when no other has it. */
export function Wedge({ onScan }: WedgeProps) {
  const field = useRef<TextInput>(null);
  useEffect(() => {
    const timer = setInterval(() => {
      if (!Keyboard.isVisible() && !TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }, 500);
    return () => clearInterval(timer);
  }, []);
  return (
    <TextInput
      ref={field}
      aria-hidden
      autoFocus
      caretHidden
      autoCapitalize="none"
      autoCorrect={false}
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
      onSubmitEditing={({ nativeEvent: { text } }) => {
        field.current?.clear();
        if (text) onScan(text);
      }}
    />
  );
}
