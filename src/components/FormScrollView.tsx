import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';

/** Room under a field for its error message. */
const FIELD_MARGIN = 40;

/**
 * A scroll view that shows its focused field once the keyboard has opened. Android does that when
 * the view shrinks; iOS can leave the field behind the keyboard or a footer.
 */
export function FormScrollView(
  props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const viewport = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The callback does not run for a field of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, y, _width, height) => {
          const requiredTop = y + height + FIELD_MARGIN - viewport.current.height;
          if (requiredTop > viewport.current.top) scrollView.current?.scrollTo({ y: requiredTop });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      innerViewRef={content}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="black"
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      {...props}
    />
  );
}
