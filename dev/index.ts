import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';

import { createPhoneServices } from './createPhoneServices';
import { createPreviewServices } from './preview/createPreviewServices';

const DEV_SERVER_PORT = 8000;
const isPreview = Platform.OS === 'web';

/** The dev server runs on the computer that serves the bundle, which a phone cannot call localhost. */
function getDevServerUrl(): string {
  const bundlerHost = isPreview ? location.host : Constants.expoConfig?.hostUri;
  if (!bundlerHost) {
    throw new Error('expoConfig.hostUri is undefined: set EXPO_PUBLIC_API_URL');
  }
  return `http://${new URL(`http://${bundlerHost}`).hostname}:${DEV_SERVER_PORT}`;
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? getDevServerUrl();

registerApp(isPreview ? createPreviewServices(apiUrl) : createPhoneServices(apiUrl));
