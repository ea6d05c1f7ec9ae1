import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeBodyState } from '../../astronomy/bodies';
import { createIlluminationFigure } from '../../astronomy/figures/positionFigures';
import { computeSkyFrame } from '../../astronomy/frames';
import { getMoonPhaseName } from '../../astronomy/moonPhase';
import type { Site } from '../../astronomy/observer';
import { AppText } from '../../components/AppText';
import { FigureValue } from '../../components/FigureValue';
import { useLanguage } from '../../i18n';
import { useObject } from '../../state/findObject';
import { useSkyStore } from '../../state/skyStore';
import { MOON_PHASE_NAMES } from '../../text/moonPhaseNames';
import { defineStyles } from '../../theme';

import { describeCenteredObject } from './ringCaption';
import { useSkyViewStore } from './skyViewStore';

/** Cinzel has no Greek, so a Bayer designation is set in Inter. */
const GREEK_LETTER = /[\u0370-\u03FF]/;
/** On a small phone, a second line of caption would run under the zoom pill. */
const MAX_CAPTION_SCALE = 1.1;

interface RingLabelProps {
  gold: string;
  timeMs: number;
  site: Site;
  isDaylight: boolean;
}

export function RingLabel({ gold, timeMs, site, isDaylight }: RingLabelProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const object = useObject(useSkyStore((sky) => sky.centeredObjectId));
  const isEnlarged = useSkyViewStore((view) => view.isDiscEnlarged);
  if (!object) return null;

  const name = object.name[language];
  const noteEnlargement = (caption: string) =>
    isEnlarged ? t('sky.ring.enlarged', { caption }) : caption;
  const moon =
    object.kind === 'moon' ? computeBodyState('moon', computeSkyFrame(timeMs, site)) : null;
  const showsMoonPhase = moon !== null && moon.direction[2] > 0;

  return (
    <>
      {/* The sky view itself gives this text to screen readers, and takes the touches. */}
      <View style={styles.text} aria-hidden>
        <AppText
          variant={GREEK_LETTER.test(name) ? 'cardTitle' : 'inscription'}
          isCentered
          style={[styles.shadow, { color: gold }]}
          testID="center-ring-label"
        >
          {name}
        </AppText>
        {!showsMoonPhase && (
          <AppText
            variant="caption"
            color={isDaylight ? 'textPrimary' : 'textBody'}
            isCentered
            maxFontSizeMultiplier={MAX_CAPTION_SCALE}
            style={styles.shadow}
            testID="center-ring-caption"
          >
            {noteEnlargement(
              describeCenteredObject(object, { timeMs, observer: site, isDaylight, language }),
            )}
          </AppText>
        )}
      </View>
      {showsMoonPhase && (
        <FigureValue
          figure={createIlluminationFigure('moon', moon.illuminatedFraction)}
          formatPhrase={(value) =>
            noteEnlargement(
              t('sky.ring.moon', {
                phase: MOON_PHASE_NAMES[getMoonPhaseName(timeMs)][language],
                value,
              }),
            )
          }
          variant="caption"
          color="textPrimary"
          isCentered
          maxFontSizeMultiplier={MAX_CAPTION_SCALE}
          testID="center-ring-caption"
        />
      )}
    </>
  );
}

const useStyles = defineStyles((colors) => ({
  text: { alignItems: 'center', pointerEvents: 'none' },
  shadow: {
    textShadowColor: colors.scrim,
    textShadowRadius: 4,
    textShadowOffset: { width: 0, height: 1 },
  },
}));
