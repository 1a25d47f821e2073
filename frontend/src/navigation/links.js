import { Linking } from 'react-native';

const APP_SCHEME = 'classroomscorer';

/** The link in the QR code: into a browser, or into the native app with the hub's address. Neither sends the code. */
export const browserLink = (origin, code) => `${origin}/join#${code}`;
export const appLink = (origin, code) => `${APP_SCHEME}://join/${code}?hub=${encodeURIComponent(origin)}`;

export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  // React Navigation's own gives up after 150 ms, which would lose the link on a tablet that is slow to start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: '',
      Join: 'join/:code?',
      Tutorial: 'tutorial',
      Copies: 'teacher',
      Session: {
        path: 'session/:role(host|guest)/:sessionId',
        initialRouteName: 'Board',
        screens: {
          Board: 'board',
          Setup: {
            path: 'setup',
            screens: { Players: 'players', Pools: 'pools', Courts: 'courts', Options: 'options' },
          },
          NewMatch: 'new-match',
          EnterResult: 'enter-result',
          Scoring: 'match/:matchId',
          Results: 'results',
          Register: 'register',
          Tablets: 'tablets',
          Export: 'export',
        },
      },
    },
  },
};
