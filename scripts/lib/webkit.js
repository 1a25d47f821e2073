import { findProgram } from './programs.js';

export const WEBKIT_PACKAGES = ['webkit2gtk-driver', 'xvfb'];

export const WEBKIT_MISSING =
  'The lesson in WebKit was not run. It needs Linux, with WebKitWebDriver and Xvfb on the PATH. ' +
  `On Debian: sudo apt-get install ${WEBKIT_PACKAGES.join(' ')}`;

export const hasWebKit = () => Boolean(findProgram('WebKitWebDriver') && findProgram('Xvfb'));
