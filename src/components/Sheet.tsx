import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { defineStyles, radii, spacing } from '../theme';

export type SheetHandle = BottomSheet;

const SPRING = { damping: 40, stiffness: 380, mass: 1 };

/** A draggable sheet in the app's style. Its content is a `BottomSheetView` or scroll view. */
export function Sheet(props: BottomSheetProps & { ref?: Ref<SheetHandle> }): ReactElement {
  return (
    <BottomSheet
      // An accessible container would hide the controls inside it from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SPRING}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrip}
      {...props}
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

export function SheetGrip(): ReactElement {
  return <View style={useStyles().grip} />;
}

const useStyles = defineStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    marginHorizontal: -1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.fillStrong,
  },
}));
