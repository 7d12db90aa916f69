// A browser has no `randomUUID` on a plain `http` address, which is how a phone reaches the demo.
const randomDigit = (): number => (crypto.getRandomValues(new Uint8Array(1))[0] ?? 0) % 16;

crypto.randomUUID ??= () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => randomDigit().toString(16)) as ReturnType<
    Crypto['randomUUID']
  >;

export {};
