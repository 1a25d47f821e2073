import { getIpAddressAsync } from 'expo-network';
import { reportError } from '../errorReports';

/** Resolves to this tablet's IPv4 address on the Wi-Fi, or to null. A tablet that is the hotspot has none. */
export async function wifiAddress() {
  const address = await getIpAddressAsync().catch((error) => reportError(error, 'own address'));
  return address && address !== '0.0.0.0' ? address : null;
}
