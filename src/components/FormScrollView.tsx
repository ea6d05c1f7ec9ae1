import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

/** Room under a field for its error message. */
const FIELD_MARGIN = 40;

type MeasurableView = Pick<View, 'measureLayout'>;

const ScrollToViewContext = createContext<((view: MeasurableView | null) => void) | null>(null);

/**
 * A scroll view that shows its focused field once the keyboard has opened. Android does that when
 * the view shrinks; iOS can leave the field behind the keyboard or a footer.
 */
export function FormScrollView({
  children,
  contentContainerStyle,
}: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const viewport = useRef({ top: 0, height: 0 });

  const scrollToView = useCallback((view: MeasurableView | null) => {
    // The callback does not run for a view of another screen.
    view?.measureLayout(content.current, (_x, y, _width, height) => {
      const requiredTop = y + height + FIELD_MARGIN - viewport.current.height;
      if (requiredTop > viewport.current.top) scrollView.current?.scrollTo({ y: requiredTop });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToView(TextInput.State.currentlyFocusedInput()),
    );
    return () => subscription.remove();
  }, [scrollToView]);

  return (
    <ScrollToViewContext value={scrollToView}>
      <ScrollView
        ref={scrollView}
        contentContainerStyle={styles.container}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="black"
        onLayout={({ nativeEvent }) => {
          viewport.current.height = nativeEvent.layout.height;
        }}
        onScroll={({ nativeEvent }) => {
          viewport.current.top = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={content} collapsable={false} style={contentContainerStyle}>
          {children}
        </View>
      </ScrollView>
    </ScrollToViewContext>
  );
}

interface ScrollIntoViewProps {
  isEnabled?: boolean;
  children: ReactNode;
}

/** Scrolls the enclosing `FormScrollView` down when its children appear below the viewport. */
export function ScrollIntoView({ isEnabled = true, children }: ScrollIntoViewProps): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const view = useRef<View>(null);
  return (
    <View ref={view} onLayout={() => isEnabled && scrollToView?.(view.current)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
