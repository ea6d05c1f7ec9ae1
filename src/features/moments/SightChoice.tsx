import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '../../catalog/skyObject';
import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { defineStyles, radii, spacing } from '../../theme';
import { ObjectPicture } from '../pictures';

interface SightChoiceProps {
  sights: SkyObject[];
  selectedId: string | undefined;
  onSelect: (objectId: string) => void;
  town: Town;
  timeMs: number;
}

export function SightChoice({
  sights,
  selectedId,
  onSelect,
  town,
  timeMs,
}: SightChoiceProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('moments.editor.sight')} style={styles.row}>
      {sights.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          accessibilityLabel={name[language]}
          onPress={() => onSelect(id)}
          style={[styles.sight, id === selectedId && styles.selected]}
          testID="moment-sight"
        >
          <ObjectPicture objectId={id} size={44} timeMs={timeMs} observer={town} />
          <AppText
            variant="label"
            color={id === selectedId ? 'accentHighlight' : 'textBody'}
            isCentered
          >
            {name[language]}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  sight: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
}));
