import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Source } from '../../catalog/figure';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { showToast } from '../../components/ToastHost';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useServices } from '../../state/servicesContext';
import { sizes, spacing } from '../../theme';

export function SourceList({ sources }: { sources: readonly Source[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { links } = useServices();

  return (
    <View testID="how-we-know-sources">
      {sources.map(({ title, contribution, url }) => (
        <Touchable
          key={title}
          role="link"
          accessibilityLabel={`${title}, ${contribution[language]}`}
          onPress={() =>
            links.openUrl(url).catch(() => showToast('error', t('provenance.linkFailed')))
          }
          style={styles.source}
        >
          <View style={styles.text}>
            <AppText variant="rowTitle">{title}</AppText>
            <AppText variant="caption">{contribution[language]}</AppText>
          </View>
          <Icon name="open-outline" size={18} color="accent" />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  source: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
