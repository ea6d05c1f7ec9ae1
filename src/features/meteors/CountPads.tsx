import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clamp } from '../../astronomy/units';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import type { Meteor } from '../../storage/schema/meteors';
import { defineStyles, radii, spacing } from '../../theme';

import { MeteorStreaks } from './MeteorStreaks';
import { findShower, getMemberName, groupMeteors } from './showers';
import type { Counter } from './useCounter';

/** A lower pad sets its count beside its title instead of under it. */
const MIN_STACKED_HEIGHT = 140;

export function CountPads({
  meteors,
  counter,
}: {
  meteors: Meteor[];
  counter: Counter;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const shower = findShower(counter.showerCode);
  const { showerMeteors, sporadicMeteors } = groupMeteors({
    meteors,
    showerCode: counter.showerCode,
  });
  const isCounting = counter.status === 'running';
  const mainHint = t(`meteors.counter.hints.${counter.status}`);

  return (
    <>
      {shower && (
        <CountPad
          kind="shower"
          title={getMemberName(shower, language)}
          hint={mainHint}
          count={showerMeteors.length}
          isCounting={isCounting}
          onPress={() => counter.countMeteor(false)}
        />
      )}
      <CountPad
        kind="sporadic"
        title={t('meteors.sporadic')}
        hint={shower ? t('meteors.counter.sporadicHint') : mainHint}
        count={sporadicMeteors.length}
        isCounting={isCounting}
        onPress={() => counter.countMeteor(true)}
      />
    </>
  );
}

interface CountPadProps {
  kind: 'shower' | 'sporadic';
  title: string;
  hint: string;
  count: number;
  isCounting: boolean;
  onPress: () => void;
}

function CountPad({ kind, title, hint, count, isCounting, onPress }: CountPadProps): ReactElement {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const fontSize = clamp(Math.round(height * 0.42), 44, 104);

  return (
    <Touchable
      accessibilityLabel={`${title}, ${count}`}
      accessibilityHint={hint}
      onPress={onPress}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.pad, styles[kind], !isCounting && styles.inactive]}
      testID={`meteor-pad-${kind}`}
    >
      <MeteorStreaks streakCount={count} hasRadiant={kind === 'shower'} />
      <View style={[styles.content, !isStacked && styles.compactContent]}>
        <View style={styles.titles}>
          <AppText variant={isStacked ? 'heading' : 'subheading'} numberOfLines={isStacked ? 2 : 1}>
            {title}
          </AppText>
          <AppText variant="label" numberOfLines={1}>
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
  pad: {
    minHeight: 56,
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
  compactContent: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 0,
  },
  titles: { flexShrink: 1 },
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
