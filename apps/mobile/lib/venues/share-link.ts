import { Share } from 'react-native';

export async function shareLink(title: string, url: string): Promise<void> {
  // Android shares only the message.
  await Share.share({ title, message: `${title}\n${url}` });
}
