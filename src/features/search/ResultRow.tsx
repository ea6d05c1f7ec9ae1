import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyFrame } from '../../astronomy/frames';
import {
  computePositionInFrame,
  isMovingObject,
  type ObjectPosition,
  type SkyTarget,
} from '../../astronomy/objectPosition';
import { describeObjectCaption } from '../../catalog/objectType';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MatchedName } from '../../components/MatchedName';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { describeAltitude, describeAzimuth } from '../../text/describeDirection';
import type { Language } from '../../text/language';
import { measureMatchingPrefix } from '../../text/searchKey';
import { defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

const PICTURE_SIZE = 52;

interface ResultRowProps {
  target: SkyTarget;
  frame: SkyFrame;
  queryKey: string;
  onChoose: (objectId: string) => void;
}

/** The other name that tells a user why an object matched, such as `M31` or `α CMa`. */
function getSecondaryName(
  target: SkyTarget,
  language: Language,
  queryKey: string,
): string | undefined {
  const isMatch = (name: string): boolean => measureMatchingPrefix(name, queryKey) > 0;
  const matchedTranslation = isMatch(target.name[language])
    ? undefined
    : Object.values(target.name).find(isMatch);
  if (matchedTranslation) return matchedTranslation;
  if (target.kind === 'constellation')
    return target.name[language] === target.name.en ? undefined : target.name.en;
  return 'designation' in target && target.hasProperName ? target.designation : undefined;
}

function describeDirection(
  { azimuthDeg, altitudeDeg }: ObjectPosition,
  language: Language,
): { direction: string; height: string } {
  // An object is up while its centre is still just below the horizon.
  return {
    direction: describeAzimuth(azimuthDeg, language),
    height: describeAltitude(Math.max(altitudeDeg, 0), language),
  };
}

export const ResultRow = memo(function ResultRow({
  target,
  frame,
  queryKey,
  onChoose,
}: ResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const position = computePositionInFrame(target, frame);
  const name = target.name[language];
  const secondaryName = getSecondaryName(target, language, queryKey);
  const caption = isMovingObject(target)
    ? t(`search.kinds.${target.kind}`)
    : describeObjectCaption(target, language, position.constellation);
  const status = position.isUp
    ? t('search.upAt', describeDirection(position, language))
    : t('search.belowHorizon');

  return (
    <Touchable
      accessibilityLabel={`${name}, ${caption}, ${status}`}
      accessibilityHint={t('search.guideHint')}
      onPress={() => onChoose(target.id)}
      style={styles.row}
      testID="search-result"
    >
      <View style={!position.isUp && styles.dimmed}>
        <ObjectPicture
          objectId={target.id}
          size={PICTURE_SIZE}
          timeMs={frame.timeMs}
          observer={frame.observer}
        />
      </View>
      <View style={styles.text}>
        <View style={styles.names}>
          <MatchedName name={name} queryKey={queryKey} />
          {secondaryName !== undefined && (
            <AppText variant="caption" color="textCaption">
              {secondaryName}
            </AppText>
          )}
        </View>
        <AppText variant="caption">{caption}</AppText>
        <View style={styles.status}>
          <View style={[styles.dot, position.isUp && styles.upDot]} />
          <AppText
            variant="caption"
            color={position.isUp ? 'accentHighlight' : 'textCaption'}
            style={styles.text}
          >
            {status}
          </AppText>
        </View>
      </View>
      <Icon name="navigate-outline" size={18} color={position.isUp ? 'accent' : 'textCaption'} />
    </Touchable>
  );
});

const useStyles = defineStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  dimmed: { opacity: 0.55 },
  text: { flex: 1, gap: 2 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.textCaption,
  },
  upDot: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
