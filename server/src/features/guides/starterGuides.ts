import type { GuideInput } from '@smart-home/domain/schemas/troubleshoot';

/** Each organization starts with its own copy. A step's first sentence is what a blocker note quotes. */
export const STARTER_GUIDES: GuideInput[] = [
  {
    deviceCategory: 'hub',
    title: 'Hub will not come online',
    steps: [
      'Check that the power light is on. If it is dark, try an outlet that no wall switch controls.',
      'Reseat the network cable at both ends. On a cellular hub, check the SIM and the antennas.',
      'Move the hub into the open. A metal media panel blocks its radios.',
      'Unplug the hub for 30 seconds. Take out its backup battery too, then give it two minutes to start.',
      'Wait for any firmware update to finish. A new hub can take ten minutes; leave its power on.',
      'Reset the hub as its manual says. This also removes any device already paired to it.',
    ],
  },
  {
    deviceCategory: 'lock',
    title: 'Lock will not pair or turn',
    steps: [
      'Fit fresh alkaline batteries. Keep the door open until the lock has passed every step.',
      'Turn the bolt by hand. If it drags, loosen the mounting screws and line up the strike plate.',
      'Reseat the cable and the radio module. Take the batteries out first.',
      'Run the lock’s handing routine. It has to learn which way the door swings.',
      'Bring the hub within 3 m (10 ft) of the lock. Press the pairing button only after you scan.',
      'Reset the lock to factory settings. A lock that was paired before refuses a new hub.',
    ],
  },
  {
    deviceCategory: 'thermostat',
    title: 'Thermostat is blank or will not pair',
    steps: [
      'Check the breaker and the furnace switch. The furnace door must be shut for it to supply power.',
      'With the breaker off, reseat the R and C wires. Stop if they are thick or marked 120 V or 240 V.',
      'With the breaker off, check the C wire at the furnace end. With no C wire, fit the maker’s adapter.',
      'Press the display fully onto its base, then restore power.',
      'Finish the setup on the thermostat’s own screen. Most will not pair until the system type is set.',
      'Reset its network settings, then start pairing from its menu.',
    ],
  },
  {
    deviceCategory: 'switch',
    title: 'Switch is dead or will not pair',
    steps: [
      'Check that the breaker is on. Push in the small air-gap tab under the paddle, if it has one.',
      'Try a working, dimmable bulb. A switch with no neutral draws its power through the bulb.',
      'With the breaker off and the wires tested dead, check line, load and neutral. Leave this to an electrician unless you are qualified.',
      'Start pairing with the maker’s tap pattern. It is often three quick taps up.',
      'Bring the hub closer. A metal box or cover plate shortens the range.',
      'Reset the switch to factory settings.',
    ],
  },
  {
    deviceCategory: 'sensor',
    title: 'Sensor will not pair or report',
    steps: [
      'Pull out the battery tab. Check which way the battery faces.',
      'Fit a fresh battery.',
      'Wake the sensor with its button while pairing. Press it every few seconds, or it goes back to sleep.',
      'Pair it next to the hub, then put it in place. Keep it off metal and away from pipes.',
      'Close the cover and trigger it once. Use a damp cloth on a leak sensor, or the magnet on a door sensor.',
      'Reset the sensor to factory settings.',
    ],
  },
  {
    deviceCategory: null,
    title: 'General checks',
    steps: [
      'Check that this is the right unit and the right device.',
      'Check that the unit has power and the hub is online.',
      'Look for damage or missing parts. Use a spare if you carry one.',
      'Turn the device off for 30 seconds, then try again.',
      'Clean the label and use the torch, or type the code. Use the label on the device, not the box.',
      'Ask the site office about access, keys or the lease.',
    ],
  },
];
