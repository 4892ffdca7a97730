import { useEffect, useRef } from 'react';
import { StyleSheet, TextInput } from 'react-native';

const REFOCUS_MS = 300;

interface KeyboardScannerProps {
  listening: boolean;
  onCode: (code: string) => void;
}

/** Takes the codes that a keyboard-style scanner types while no field has the focus. */
export function KeyboardScanner({ listening, onCode }: KeyboardScannerProps) {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!listening) return;
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, [listening]);

  if (!listening) return null;
  return (
    <TextInput
      ref={input}
      accessibilityElementsHidden
      importantForAccessibility="no"
      testID="keyboard-scanner"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        if (text.trim()) onCode(text.trim());
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
