import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Figure } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProvenanceMark } from '../../components/ProvenanceMark';
import { ScreenBackground } from '../../components/ScreenBackground';
import { Section } from '../../components/Section';
import { useLanguage } from '../../i18n';
import { useQuantityFormatter } from '../../state/useQuantityFormatter';
import { defineStyles, radii, spacing } from '../../theme';

import { CertaintyRange } from './CertaintyRange';
import { MethodInputs } from './MethodInputs';
import { ProvenanceScale } from './ProvenanceScale';
import { SourceList } from './SourceList';
import { SubjectPicture } from './SubjectPicture';

/** Longer values, such as "2.5 million light-years", are set smaller to stay on one line. */
const MAX_LARGE_VALUE_LENGTH = 12;

/** One figure's provenance, certainty, method and sources. */
export function HowWeKnow({ figure }: { figure: Figure }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const value = useQuantityFormatter()(figure);
  const { provenance, certainty, caveat, description, sources } = figure.method;

  return (
    <View style={styles.screen} testID="how-we-know">
      <ScreenBackground />
      <ScrollView
        indicatorStyle="black"
        contentContainerStyle={[styles.content, { paddingTop: insets.top }]}
      >
        <SubjectPicture figure={figure} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View>
            <AppText variant="overline" role="heading">
              {t('provenance.title')}
            </AppText>
            <View style={styles.valueRow}>
              <AppText
                variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'title' : 'figure'}
                color="textPrimary"
                style={styles.value}
              >
                {value}
              </AppText>
              <ProvenanceMark provenance={provenance} size={26} />
            </View>
            <AppText>{figure.caption[language]}</AppText>
          </View>
          <ProvenanceScale provenance={provenance} />
          <View style={styles.divider} />
          <Section title={t('provenance.certainty')}>
            <AppText variant="rowTitle" testID="how-we-know-certainty">
              {certainty[language]}
            </AppText>
            {figure.range && <CertaintyRange figure={figure} range={figure.range} />}
            {caveat && <AppText>{caveat[language]}</AppText>}
          </Section>
          <View style={styles.divider} />
          <Section title={t('provenance.method')}>
            <MethodInputs figure={figure} />
            <AppText>{description[language]}</AppText>
          </Section>
          <View style={styles.divider} />
          <Section title={t('provenance.source', { count: sources.length })}>
            <SourceList sources={sources} />
          </Section>
        </View>
      </ScrollView>
      <View style={[styles.closeButton, { top: insets.top + spacing.xs }]}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          onPress={() => navigation.goBack()}
          testID="screen-back"
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  sheet: {
    flexGrow: 1,
    gap: spacing.lg,
    marginHorizontal: -1,
    padding: spacing.screen,
    paddingTop: spacing.xl + 4,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderAccent,
    backgroundColor: colors.surface,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  value: { flexShrink: 1 },
  divider: { height: 1, backgroundColor: colors.borderSubtle },
  closeButton: { position: 'absolute', right: spacing.screen - 3 },
}));
