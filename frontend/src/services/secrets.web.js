// A browser has no keychain, so keys lie in the site's own storage.
export { storage as deviceSecrets, storage as secrets } from './storage';
