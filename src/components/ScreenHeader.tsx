import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header does not scroll, so a large or long title must leave room for the content. */
const MAX_TITLE_SCALE = 1.1;

export interface ScreenHeaderProps {
  overline?: string;
  title?: string;
  /** The button before the title. A tab's own screen has none. */
  dismissButton?: 'back' | 'close' | 'none';
  actions?: ReactNode;
}

export function ScreenHeader({
  overline,
  title,
  dismissButton = 'back',
  actions,
}: ScreenHeaderProps): ReactElement {
  const hasDismissButton = dismissButton !== 'none';
  return (
    <View style={styles.header}>
      {hasDismissButton && <DismissButton kind={dismissButton} />}
      <View style={styles.titles}>
        {overline !== undefined && (
          <AppText variant="overline" isCentered={title === undefined}>
            {overline}
          </AppText>
        )}
        {title !== undefined && (
          <AppText
            variant={hasDismissButton ? 'heading' : 'title'}
            role="heading"
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      <View style={[styles.actions, title === undefined && styles.balancedActions]}>{actions}</View>
    </View>
  );
}

function DismissButton({ kind }: { kind: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'chevron-back' : 'close'}
      accessibilityLabel={t(`common.${kind}`)}
      onPress={() => navigation.goBack()}
      testID="screen-back"
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  balancedActions: { minWidth: 44 },
});
