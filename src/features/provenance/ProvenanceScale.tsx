import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Provenance, PROVENANCES } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { ProvenanceMark } from '../../components/ProvenanceMark';
import { useLanguage } from '../../i18n';
import { capitalize } from '../../text/language';
import { defineStyles, radii, spacing } from '../../theme';

/** The four marks, with this figure's picked out and explained. */
export function ProvenanceScale({ provenance }: { provenance: Provenance }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View style={styles.scale}>
      <View style={styles.marks} aria-hidden>
        {PROVENANCES.map((mark) => {
          const isCurrent = mark === provenance;
          return (
            <View key={mark} style={[styles.mark, isCurrent && styles.currentMark]}>
              <ProvenanceMark
                provenance={mark}
                size={18}
                color={isCurrent ? 'accent' : 'textCaption'}
              />
              <AppText
                variant="micro"
                color={isCurrent ? 'accentHighlight' : 'textCaption'}
                maxFontSizeMultiplier={1.1}
              >
                {capitalize(t(`common.provenance.${mark}`), language)}
              </AppText>
            </View>
          );
        })}
      </View>
      <AppText variant="caption" isCentered>
        {t(`provenance.meaning.${provenance}`)}
      </AppText>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  scale: { gap: spacing.sm },
  marks: { flexDirection: 'row' },
  mark: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  currentMark: {
    outlineStyle: 'solid',
    outlineWidth: 1,
    outlineColor: colors.borderAccent,
    backgroundColor: colors.accentFill,
  },
}));
