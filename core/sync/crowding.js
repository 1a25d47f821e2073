/** Those of `items` at the address that has the most of them, in their order. Room is made there first. */
export function atMostCrowdedAddress(items) {
  const byAddress = new Map();
  let most = [];
  for (const item of items) {
    const together = byAddress.get(item.address) ?? byAddress.set(item.address, []).get(item.address);
    together.push(item);
    if (together.length > most.length) most = together;
  }
  return most;
}
