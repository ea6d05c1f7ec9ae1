import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row, RowGroup } from '../../components/Row';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import { useLanguage } from '../../i18n';
import { formatNumber } from '../../text/formatNumber';

import { EditorSheet } from './EditorSheet';
import { parseLimitingMagnitude } from './limitingMagnitude';

/** Rounded magnitudes of stars that are easy to find, for each hemisphere. */
const REFERENCE_STARS = [
  { key: 'bright', magnitude: 2 },
  { key: 'medium', magnitude: 3.5 },
  { key: 'faint', magnitude: 5 },
  { key: 'milkyWay', magnitude: 6.5 },
] as const;

interface LimitingMagnitudeSheetProps {
  value: number | null;
  onChange: (value: number) => void;
  onClose: () => void;
}

export function LimitingMagnitudeSheet({
  value,
  onChange,
  onClose,
}: LimitingMagnitudeSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [text, setText] = useState(value === null ? '' : formatNumber(value, language, 1));
  const [isInvalid, setIsInvalid] = useState(false);
  const parsedValue = parseLimitingMagnitude(text);

  function handleTextChange(newText: string): void {
    setText(newText);
    setIsInvalid(false);
  }

  /** Any way of closing the sheet keeps a valid entry. */
  function saveAndClose(): void {
    if (parsedValue !== null && parsedValue !== value) onChange(parsedValue);
    onClose();
  }

  function confirmEntry(): void {
    if (parsedValue === null) setIsInvalid(true);
    else saveAndClose();
  }

  return (
    <EditorSheet
      title={t('meteors.limitingMagnitude.title')}
      heightPercent={96}
      onClose={saveAndClose}
    >
      <TextField
        label={t('meteors.limitingMagnitude.field')}
        value={text}
        inputMode="decimal"
        onChangeText={handleTextChange}
        onSubmitEditing={confirmEntry}
        error={isInvalid ? t('meteors.limitingMagnitude.invalid') : undefined}
        trailing={
          <Button
            variant="text"
            label={t('common.done')}
            onPress={confirmEntry}
            testID="limiting-magnitude-done"
          />
        }
        testID="limiting-magnitude-input"
      />
      <AppText>{t('meteors.limitingMagnitude.guide')}</AppText>
      <Section title={t('meteors.limitingMagnitude.referenceTitle')}>
        <RowGroup>
          {REFERENCE_STARS.map(({ key, magnitude }) => (
            <Row
              key={key}
              title={t(`meteors.limitingMagnitude.references.${key}.title`)}
              detail={t(`meteors.limitingMagnitude.references.${key}.detail`)}
              trailing={
                <AppText variant="valueLarge" color="accent">
                  {formatNumber(magnitude, language, 1)}
                </AppText>
              }
              onPress={() => handleTextChange(formatNumber(magnitude, language, 1))}
            />
          ))}
        </RowGroup>
      </Section>
    </EditorSheet>
  );
}
