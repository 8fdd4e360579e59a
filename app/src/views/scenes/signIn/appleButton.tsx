import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useAction } from '~/util/hooks/useAction';
import { useFeatures } from '~/hooks/useFeatures';
import { useTheme } from '~/hooks/useTheme';
import { api } from '~/lib/api/client';
import { beginSession } from '~/lib/session/account';
import { useAppState } from '~/store';
import { RADIUS } from '~/util/theme';
import { Notice } from '~/views/components/notice';

async function signInWithApple(): Promise<void> {
  const { nonce } = await api('issueAppleNonce');
  const credential = await signInAsync({ nonce }).catch(
    (error: Error & { code?: string }) => {
      if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
    },
  );
  if (!credential) return;
  const body = {
    nonce,
    identityToken: credential.identityToken ?? '',
    authorizationCode: credential.authorizationCode,
  };
  await beginSession(await api('enterByApple', body));
}

export function AppleButton(): ReactElement | null {
  const { t } = useTranslation();
  const { dark } = useTheme();
  const features = useFeatures();
  const enter = useAction(signInWithApple);
  // Apple's token is good at every server of this app, so another club's could pass it on.
  const isOwnServer = useAppState(state => !state.connection.server);
  if (Platform.OS !== 'ios' || !isOwnServer || features?.apple === false)
    return null;
  return (
    <>
      <AppleAuthenticationButton
        aria-label={t('Continue with Apple')}
        buttonType={AppleAuthenticationButtonType.CONTINUE}
        buttonStyle={
          dark
            ? AppleAuthenticationButtonStyle.WHITE
            : AppleAuthenticationButtonStyle.BLACK
        }
        cornerRadius={RADIUS}
        style={{ height: 50 }}
        onPress={() => enter.run()}
      />
      <Notice tone="error" message={enter.error} />
    </>
  );
}
