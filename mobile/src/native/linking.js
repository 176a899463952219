import { Linking } from 'react-native';

export const linking = {
  /** Rejects when no installed app handles the URL. */
  async openUrl(url) {
    await Linking.openURL(url);
  },

  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', event => listener(event.url));
    return () => subscription.remove();
  },
};
