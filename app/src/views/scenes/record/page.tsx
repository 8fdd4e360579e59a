import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACE } from '~/util/theme';
import { ChallengeBar } from '~/views/components/challengeBar';
import { Screen } from '~/views/components/screen';

interface Props {
  footer: ReactNode;
  children: ReactNode;
}

/** Its content grows to fill the screen, so that the map gets whatever room is left. */
export function Page({ footer, children }: Props): ReactElement {
  return (
    <Screen quiet fixed header={<ChallengeBar />} footer={footer}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACE.m, gap: SPACE.s },
});
