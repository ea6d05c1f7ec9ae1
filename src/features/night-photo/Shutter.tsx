import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Rect } from 'react-native-svg';

import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme';

import { FRAME_COUNT } from './stacking/frameStack';

const SIZE = 92;
const CENTER = SIZE / 2;

interface ShutterProps {
  /** The share of the ticks, one for each frame, that are lit. */
  fraction: number;
  /** Turns the shutter into a cancel button. */
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function Shutter({ fraction, isBusy, isDisabled, onPress }: ShutterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={t(isBusy ? 'common.cancel' : 'nightPhoto.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      testID={isBusy ? 'night-photo-cancel' : 'night-photo-shutter'}
    >
      <Svg width={SIZE} height={SIZE} aria-hidden>
        {range(FRAME_COUNT).map((index) => (
          <Line
            key={index}
            x1={CENTER}
            x2={CENTER}
            y1={2}
            y2={8}
            transform={`rotate(${(360 * index) / FRAME_COUNT} ${CENTER} ${CENTER})`}
            stroke={
              index < Math.round(fraction * FRAME_COUNT)
                ? colors.accentHighlight
                : colors.borderAccent
            }
            strokeWidth={2}
            strokeLinecap="round"
          />
        ))}
        <Circle cx={CENTER} cy={CENTER} r={31} fill={isBusy ? colors.accentFill : colors.accent} />
        {isBusy && (
          <Rect
            x={CENTER - 11}
            y={CENTER - 11}
            width={22}
            height={22}
            rx={5}
            fill={colors.accent}
          />
        )}
      </Svg>
    </Touchable>
  );
}
