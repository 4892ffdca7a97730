import { useState } from 'react';
import { Dimensions, Keyboard, Platform, type LayoutChangeEvent } from 'react-native';
import { create } from 'zustand';

const moment = Platform.OS === 'ios' ? 'Will' : 'Did';
const useKeyboardTop = create(() => Infinity);

Keyboard.addListener(`keyboard${moment}Show`, (event) => {
  const { screenY, height } = event.endCoordinates;
  Keyboard.scheduleLayoutAnimation(event);
  // With "Prefer cross-fade transitions" on, iOS gives the height alone.
  useKeyboardTop.setState(screenY || Dimensions.get('window').height - height);
});
Keyboard.addListener(`keyboard${moment}Hide`, () => useKeyboardTop.setState(Infinity));

/**
 * How much the keyboard hides of the view given `onLayout`, which must start at the window's top.
 * KeyboardAvoidingView misses a keyboard that is already open, and on Android leaves a gap after it.
 */
export function useKeyboardOverlap() {
  const [bottom, setBottom] = useState(0);
  return {
    overlap: useKeyboardTop((top) => Math.max(0, bottom - top)),
    onLayout: ({ nativeEvent }: LayoutChangeEvent) => setBottom(nativeEvent.layout.height),
  };
}

/** A browser would take any scroll for a drag, and the focus from the field. */
export const dismissOnDrag = Platform.OS === 'web' ? 'none' : 'on-drag';
