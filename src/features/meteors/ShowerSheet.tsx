import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { useSite } from '../../state/siteStore';
import { formatDate } from '../../text/formatDateTime';
import { defineStyles, radii, sizes, spacing } from '../../theme';

import { EditorSheet } from './EditorSheet';
import { findShower, listActiveShowers, listInactiveShowers } from './showers';

export function ShowerButton({
  showerCode,
  onPress,
}: {
  showerCode: string | null;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const name = findShower(showerCode)?.name[language] ?? t('meteors.showers.none');
  return (
    <Touchable
      accessibilityLabel={`${t('meteors.showers.title')}, ${name}`}
      onPress={onPress}
      style={styles.button}
      testID="shower-picker"
    >
      <AppText variant="label" color="textPrimary" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <Icon name="chevron-down" size={16} color="accent" />
    </Touchable>
  );
}

interface ShowerSheetProps {
  showerCode: string | null;
  /** The showers that are active at this instant come first. */
  timeMs: number;
  onChange: (showerCode: string | null) => void;
  onClose: () => void;
}

export function ShowerSheet({
  showerCode,
  timeMs,
  onChange,
  onClose,
}: ShowerSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { timeZone } = useSite();
  const activeShowers = useMemo(() => listActiveShowers(timeMs), [timeMs]);
  const inactiveShowers = useMemo(() => listInactiveShowers(timeMs), [timeMs]);

  function renderChoice(code: string | null, title: string, detail: string): ReactElement {
    const isSelected = code === showerCode;
    return (
      <Row
        key={code}
        title={title}
        detail={detail}
        value={isSelected ? t('meteors.showers.selected') : undefined}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            color={isSelected ? 'accent' : 'textCaption'}
          />
        }
        onPress={() => {
          onChange(code);
          onClose();
        }}
        testID={`shower-choice-${code ?? 'none'}`}
      />
    );
  }

  return (
    <EditorSheet title={t('meteors.showers.title')} heightPercent={80} onClose={onClose}>
      <Section title={t('meteors.showers.active')}>
        <RowGroup>
          {activeShowers.map(({ code, name, activeUntil }) => {
            // Only the day and month are shown, so any year serves.
            const lastDayMs = Date.UTC(2000, activeUntil.month - 1, activeUntil.day);
            const date = formatDate(lastDayMs, 'UTC', language, 'dayMonth');
            return renderChoice(code, name[language], t('meteors.showers.until', { date }));
          })}
          {renderChoice(null, t('meteors.showers.none'), t('meteors.showers.noneDetail'))}
        </RowGroup>
      </Section>
      <Section title={t('meteors.showers.inactive')}>
        <RowGroup>
          {inactiveShowers.map(({ shower, peakMs }) => {
            const date = formatDate(peakMs, timeZone, language, 'dayMonth');
            return renderChoice(
              shower.code,
              shower.name[language],
              t('meteors.showers.peak', { date }),
            );
          })}
        </RowGroup>
      </Section>
    </EditorSheet>
  );
}

const useStyles = defineStyles((colors) => ({
  button: {
    maxWidth: 140,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.borderAccent,
    backgroundColor: colors.fill,
  },
  name: { flexShrink: 1 },
}));
