import Constants from 'expo-constants';

const address: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof address !== 'string')
  throw new Error('Set API_URL when you start or build the phone app.');

export const SERVER_URL: string = address.replace(/\/$/, '');
