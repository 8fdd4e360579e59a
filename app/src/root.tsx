import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { Router } from '~/lib/nav/router';
import { useQueryFocus } from '~/lib/query/useQueryFocus';
import { useTidyUp } from '~/lib/session/tidyUp';
import { persistor, store } from '~/store';
import { DatabaseGate } from '~/views/components/databaseGate';

function App(): ReactElement {
  useTidyUp();
  return <Router />;
}

export function Root(): ReactElement {
  useQueryFocus();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <Provider store={store}>
          <PersistGate persistor={persistor}>
            <ActionSheetProvider>
              <DatabaseGate>
                <App />
              </DatabaseGate>
            </ActionSheetProvider>
          </PersistGate>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, width: '100%', maxWidth: 560, marginHorizontal: 'auto' },
});
