import { Linking } from 'react-native';

/** Opens a new tab. On the web expo-linking would replace the Counter with the link. */
export async function openLink(link: string): Promise<void> {
  await Linking.openURL(link);
}
