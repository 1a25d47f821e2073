import { networkInterfaces } from 'node:os';
import { isLoopback, originOf } from '@scorer/core/sync/origins';
import proxyAddr from 'proxy-addr';

const EVERYWHERE = ['0.0.0.0', '::'];
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vbox|vEthernet|utun|tun|tap|wg|zt|tailscale)/i;

/** Where other tablets reach a server that listens on `host`, likeliest first. None if it listens on loopback. */
export function tabletOrigins(host, port, interfaces = networkInterfaces()) {
  if (!EVERYWHERE.includes(host)) return isLoopback(host) ? [] : [originOf(host, port)];
  const doubt = ({ name, address }) => Number(VIRTUAL.test(name)) + Number(address.startsWith('169.254.'));
  return Object.entries(interfaces)
    .flatMap(([name, addresses]) => addresses.map((address) => ({ ...address, name })))
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .sort((a, b) => doubt(a) - doubt(b))
    .map(({ address }) => originOf(address, port));
}

/** The caller's address, for requests and sockets alike. Only as many forwarded hops as there are proxies are believed. */
export function clientAddress(request, { trustedProxies }) {
  // A socket that has already closed has no address.
  return proxyAddr(request, (_address, hop) => hop < trustedProxies) ?? '';
}
