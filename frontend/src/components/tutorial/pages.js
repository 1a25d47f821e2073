import { FORMAT_TEXT, MODE_TEXT } from '../../text/labels';

/** The tutorial. A page has a `picture`, which names a drawing in Picture.js, or `terms`, a list of `{label, line}`. */
export const TUTORIAL_PAGES = [
  {
    picture: 'list',
    title: 'Bring in your class',
    text: 'Tap New session and import the list that your school’s system exports, as CSV. Pools are optional: players meet only others in their own.',
  },
  {
    picture: 'hall',
    title: 'Lay out the hall',
    text: 'Add up to 14 courts, then drag and turn them to match your hall.',
  },
  {
    title: 'Four ways to win points',
    text: 'Choose the mode in Options.',
    terms: Object.values(MODE_TEXT),
  },
  {
    title: 'Two formats',
    text: 'The format, also in Options, goes with any mode.',
    terms: Object.values(FORMAT_TEXT),
  },
  {
    picture: 'code',
    title: 'One tablet for each court',
    text: 'Start the session. On the same Wi-Fi, each tablet scans the QR code or types the 6 characters. Pupils can also score on yours.',
  },
  {
    picture: 'score',
    title: 'Pupils referee',
    text: 'Tap a free court, choose two players and tap the points. If the Wi-Fi drops, play on: results wait on the tablet and are sent when it is back.',
  },
  {
    picture: 'pad',
    title: 'Short of tablets?',
    text: 'Pupils can play first, then tap Enter a result and type the score. One tablet can also score two courts side by side. A pair who lose count can use Set the score.',
  },
  {
    picture: 'lock',
    title: 'Lend your tablet',
    text: 'Tap Hand to pupils and choose a PIN. They can score matches and enter results. Everything else needs the PIN.',
  },
  {
    picture: 'ladder',
    title: 'Watch the ladder',
    text: 'Everybody starts on 1000 points, so the first ranks are alphabetical. You can correct any result, and export the ranking at the end.',
  },
  {
    picture: 'lessons',
    title: 'One session for the whole term',
    text: 'When the class comes back, tap Next lesson on your board: points and ranks carry on, and the cap counts afresh. Mark who is absent in Register, under More.',
  },
  {
    picture: 'classes',
    title: 'The next class walks in',
    text: 'Open it from Home. If tablets are connected, the app asks first and offers to bring them along. They then join the new class by themselves.',
  },
];
