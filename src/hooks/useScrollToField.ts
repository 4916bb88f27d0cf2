import { useRef, type RefCallback, type RefObject } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

type FieldScroller<Field> = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** For a view at the top of the scroll content that contains every field. */
  contentRef: RefObject<View | null>;
  registerField: (field: Field) => RefCallback<View>;
  scrollToField: (field: Field) => void;
};

/** Scrolls a form to one of its registered fields, and closes the keyboard. */
export function useScrollToField<Field extends string>(): FieldScroller<Field> {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const viewByField = useRef(new Map<Field, View | null>());
  const isMotionReduced = useReducedMotion();

  return {
    scrollRef,
    contentRef,
    registerField: (field) => (view) => {
      viewByField.current.set(field, view);
    },
    scrollToField(field) {
      Keyboard.dismiss();
      if (!contentRef.current) return;
      viewByField.current.get(field)?.measureLayout(contentRef.current, (_x, y) => {
        scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      });
    },
  };
}
