import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Keeps the keyboard closed while the calling component is mounted. */
export function useDismissKeyboard() {
  useEffect(() => {
    Keyboard.dismiss();
    // After a blocked swipe back on iOS, the stack navigator focuses the last input again.
    const subscription = Keyboard.addListener('keyboardWillShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}
