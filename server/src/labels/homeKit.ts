import { masked, type Reading, withoutSeparators, withoutSpaces } from './label';

export function readHomeKit(text: string): Reading | undefined {
  const payload = /X-?HM:\/*(.*)/.exec(withoutSpaces(text).toUpperCase())?.[1];
  if (payload !== undefined) {
    // Nine characters hold the setup code, and the next four the setup id.
    if (/^[0-9A-Z]{13,}$/.test(payload)) return masked('HomeKit QR', `X-HM://${payload}`);
    return {
      refusal: 'This HomeKit code is cut short. Scan it again, or type the code beside it with its dashes.',
    };
  }
  if (/^\d{3}[ -]+\d{2}[ -]+\d{3}$/.test(text)) {
    return masked('HomeKit code', withoutSeparators(text).replace(/(...)(..)/, '$1-$2-'));
  }
  // Newer labels print two rows of four. A serial could look the same, so it goes on as typed.
  return /^\d{4}[ -]+\d{4}$/.test(text) ? masked('Code', text) : undefined;
}
