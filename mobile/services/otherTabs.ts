/** A phone has no tabs. */
export function onOtherTabWrite(_listener: (key: string, value: string | null) => void): void {}
