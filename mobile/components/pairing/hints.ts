const HINTS = new Map(
  Object.entries({
    hub: 'Keep the hub powered and connected. Its first start can take a minute or two.',
    lock: 'Press the pairing button under the battery cover, and keep the door open.',
    thermostat: 'Start pairing from the thermostat’s network menu, and keep its screen awake.',
    switch: 'Tap the paddle in the maker’s pairing pattern, often three quick taps up.',
    sensor: 'Pull the battery tab, then press its button every few seconds to keep it awake.',
  }),
);

/** What to do with this kind of device while the hub looks for it. */
export function pairingHint(deviceCategory: string): string {
  return HINTS.get(deviceCategory) ?? 'Put the device in pairing mode, close to the hub.';
}
