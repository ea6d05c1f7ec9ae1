import { clamp } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import type { Meteor } from '../../storage/schema/meteors';
import { defineStyles, radii, spacing } from '../../theme';

import { MeteorStreaks } from './MeteorStreaks';
import { findShower, getMemberName, groupMeteors } from './showers';
import type { Counter } from './useCounter';

/** On a shorter screen, stacked pads would be too low to hit without looking. */
const MIN_STACKED_SCREEN_HEIGHT = 780;

export function CountPads({
  meteors,
  counter,
}: {
  meteors: Meteor[];
  counter: Counter;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_SCREEN_HEIGHT;
  const shower = findShower(counter.showerCode);
  const { showerMeteors, sporadicMeteors } = groupMeteors({
    meteors,
    showerCode: counter.showerCode,
  });
  const isCounting = counter.status === 'running';
  const mainHint = t(`meteors.counter.hints.${counter.status}`);

  return (
    <View style={[styles.pads, !isStacked && styles.sideBySide]}>
      {shower && (
        <CountPad
          kind="shower"
          title={getMemberName(shower, language)}
          hint={mainHint}
          count={showerMeteors.length}
          isCounting={isCounting}
          isStacked={isStacked}
          onPress={() => counter.countMeteor(false)}
        />
      )}
      <CountPad
        kind="sporadic"
        title={t('meteors.sporadic')}
        hint={shower ? t('meteors.counter.sporadicHint') : mainHint}
        count={sporadicMeteors.length}
        isCounting={isCounting}
        isStacked={isStacked}
        onPress={() => counter.countMeteor(true)}
      />
    </View>
  );
}

interface CountPadProps {
  kind: 'shower' | 'sporadic';
  title: string;
  hint: string;
  count: number;
  isCounting: boolean;
  isStacked: boolean;
  onPress: () => void;
}

function CountPad({
  kind,
  title,
  hint,
  count,
  isCounting,
  isStacked,
  onPress,
}: CountPadProps): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const fontSize = clamp(Math.round(height * (isStacked ? 0.42 : 0.3)), 44, 104);

  return (
    <Touchable
      accessibilityLabel={`${title}, ${count}`}
      accessibilityHint={hint}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.pad,
        styles[kind],
        !isStacked && styles.halfPad,
        !isCounting && styles.inactive,
      ]}
      testID={`meteor-pad-${kind}`}
    >
      <View style={[StyleSheet.absoluteFill, !isStacked && styles.lowerHalf]}>
        <MeteorStreaks streakCount={count} hasRadiant={kind === 'shower'} />
      </View>
      <View style={[styles.content, !isStacked && styles.compactContent]}>
        <View style={styles.titles}>
          <AppText variant={isStacked ? 'heading' : 'subheading'} numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="label" numberOfLines={2}>
            {hint}
          </AppText>
        </View>
        <View style={styles.countRow}>
          <AppText
            variant="figure"
            color={isCounting ? 'accentHighlight' : 'textCaption'}
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15 }}
            testID={`meteor-count-${kind}`}
          >
            {count}
          </AppText>
          {isStacked && isCounting && (
            <View style={styles.plus}>
              <Icon name="add" size={26} color="accent" />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  pads: { flex: 1, gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  lowerHalf: { top: '48%' },
  halfPad: { flex: 1 },
  pad: {
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
  },
  shower: { flex: 3, borderColor: colors.accent },
  sporadic: { flex: 2, borderColor: colors.borderAccent },
  inactive: { borderColor: colors.borderSubtle, backgroundColor: colors.surface },
  content: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  compactContent: { paddingHorizontal: spacing.md },
  titles: { flexShrink: 1, overflow: 'hidden' },
  countRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  plus: {
    width: 52,
    height: 52,
    marginBottom: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.accentFill,
  },
}));
