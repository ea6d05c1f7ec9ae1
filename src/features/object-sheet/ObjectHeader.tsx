import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMoonPhaseName } from '../../astronomy/moonPhase';
import { isMovingObject } from '../../astronomy/objectPosition';
import { getConstellation } from '../../catalog/constellations';
import { describeObjectCaption, describeObjectType } from '../../catalog/objectType';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { MOON_PHASE_NAMES } from '../../text/moonPhaseNames';
import { spacing } from '../../theme';

import type { ObjectView } from './objectView';

// The header does not scroll, so it is kept short enough to leave room for the details.
const MAX_FONT_SCALE = 1.1;
const MAX_LARGE_NAME_LENGTH = 16;

function describeType({ target, timeMs, language, t }: ObjectView): string {
  if (isMovingObject(target)) return t(`objectSheet.${target.kind}`);
  if (target.kind === 'moon') return MOON_PHASE_NAMES[getMoonPhaseName(timeMs)][language];
  return describeObjectType(target, language);
}

/** "Planet · in Pisces". */
function describeOverline(view: ObjectView): string {
  const { target, position, language, t } = view;
  if (target.kind === 'constellation') return describeObjectCaption(target, language);
  if (target.kind === 'aircraft' || target.kind === 'shower') return describeType(view);
  const constellation = getConstellation(position.constellation).name[language];
  return t('objectSheet.overline', { type: describeType(view), constellation });
}

export function ObjectHeader({
  view,
  onClose,
}: {
  view: ObjectView;
  onClose: () => void;
}): ReactElement {
  const { target, language, t } = view;
  const name = target.name[language];
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="overline" maxFontSizeMultiplier={MAX_FONT_SCALE} testID="object-type">
          {describeOverline(view)}
        </AppText>
        <View style={styles.nameRow}>
          <AppText
            variant={name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            role="heading"
            style={styles.name}
            testID="object-name"
          >
            {name}
          </AppText>
          {target.kind === 'deepSky' && target.hasProperName && (
            <AppText variant="label" color="textCaption">
              {target.designation}
            </AppText>
          )}
        </View>
      </View>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        testID="object-sheet-close"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.screen - 3,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
