import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ProvenanceMark } from '../../components/ProvenanceMark';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useCurrentTime } from '../../state/useCurrentTime';
import type { SavedNight } from '../../storage/schema/savedNights';
import { sizes } from '../../theme';

import { describeNight } from './describeNight';
import type { NightSky } from './nightSky';
import { createStoryFigure } from './storyFigure';

/** The night in prose, ending in its provenance mark. A tap opens How We Know. */
export function NightStory({ night, sky }: { night: SavedNight; sky: NightSky }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tense = night.timeMs > useCurrentTime() ? 'future' : 'past';
  const story = describeNight(sky, tense, useLanguage());
  const figure = createStoryFigure(sky, night);
  const { provenance } = figure.method;

  return (
    <Touchable
      accessibilityLabel={`${story} ${t(`common.provenance.${provenance}`)}`}
      accessibilityHint={t('common.provenance.hint')}
      onPress={() => navigation.navigate('HowWeKnow', { figure })}
      testID="night-story"
    >
      <AppText variant="prose" isCentered>
        {`${story}\u00A0`}
        <View style={styles.mark}>
          <ProvenanceMark provenance={provenance} />
        </View>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.provenanceMark,
    height: sizes.provenanceMark,
    transform: [{ translateY: 2 }],
  },
});
