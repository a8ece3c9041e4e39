import { registerApp } from '@/app/registerApp';
import { createNativeServices } from '@/services/native/createNativeServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the API base URL when the app is bundled');
}

registerApp(createNativeServices(apiUrl));
