// The driver's streams are only ever listened to, never piped.
export { EventEmitter as Stream } from 'events';
