import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { submitTownChoice, TownPicker } from '../features/location';

type TownChoiceScreenProps = StaticScreenProps<{ fieldId: string; label: string; townId?: number }>;

/** The picker that a `TownField` opens. */
export function TownChoiceScreen({ route: { params } }: TownChoiceScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <TownPicker
      overline={params.label}
      title={t('location.whichTown')}
      initialTownId={params.townId}
      getConfirmLabel={(town) => t('location.choose', { town: town.name })}
      onConfirm={(town) => {
        submitTownChoice(params.fieldId, town);
        navigation.goBack();
      }}
      onClose={() => navigation.goBack()}
    />
  );
}
