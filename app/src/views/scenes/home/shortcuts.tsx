import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '~/util/theme';
import { Card } from '~/views/components/card';
import { Icon, type IconName } from '~/views/components/icon';
import { Inline } from '~/views/components/layout';
import { AppText } from '~/views/components/text';

interface Props {
  icon: IconName;
  label: string;
  to: 'LogStrength' | 'ManualActivity' | 'Import';
}

function Shortcut({ icon, label, to }: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate(to)}>
      <Icon name={icon} />
      <AppText variant="small" color="accent" bold center>
        {label}
      </AppText>
    </Card>
  );
}

/** The ways in other than recording. */
export function Shortcuts({
  withImport,
}: {
  withImport: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline align="stretch">
      <Shortcut icon="barbell" label={t('Log strength')} to="LogStrength" />
      <Shortcut
        icon="create-outline"
        label={t('Add by hand')}
        to="ManualActivity"
      />
      {withImport && (
        <Shortcut
          icon="cloud-download-outline"
          label={t('Import')}
          to="Import"
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: 2, padding: SPACE.s },
});
